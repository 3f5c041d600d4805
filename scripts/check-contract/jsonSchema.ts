import Ajv, { type ValidateFunction } from 'ajv/dist/2019';
import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';
import { resolveReference, type OpenApiDocument } from './openApiDocument';

const nodeSchema = z.looseObject({
  type: z.string().optional(),
  nullable: z.boolean().optional(),
  readOnly: z.boolean().optional(),
  writeOnly: z.boolean().optional(),
  required: z.array(z.string()).optional(),
  properties: z.record(z.string(), z.unknown()).optional(),
  additionalProperties: z.unknown().optional(),
  items: z.unknown().optional(),
  not: z.unknown().optional(),
  allOf: z.array(z.unknown()).optional(),
  anyOf: z.array(z.unknown()).optional(),
  oneOf: z.array(z.unknown()).optional(),
});

export type SchemaNode = z.infer<typeof nodeSchema>;

export type Direction = 'request' | 'response';

/** Corrects one schema of the OpenAPI document that contradicts the service. */
export type SchemaException = {
  direction: Direction;
  /** A component name or a part of an operation, then any `.property` or `.allOf[index]` steps. */
  location: string;
  /** The behaviour of the real service that justifies the exception. */
  reason: string;
  amendSchema: (schema: SchemaNode) => SchemaNode;
};

type ConversionOptions = {
  document: OpenApiDocument;
  direction: Direction;
  exceptions: SchemaException[];
};

const FORMATS = {
  date: z.iso.date(),
  'date-time': z.iso.datetime({ offset: true }),
  email: z.email(),
  hostname: z.hostname(),
  ipv4: z.ipv4(),
  ipv6: z.ipv6(),
  uri: z.url(),
  uuid: z.guid(),
};

/** Converts the OpenAPI 3.0 schema `root` to a JSON Schema without references. */
export function toJsonSchema(
  root: unknown,
  rootLocation: string,
  { document, direction, exceptions }: ConversionOptions,
): SchemaNode {
  const exemptionKeyword = direction === 'request' ? 'readOnly' : 'writeOnly';

  // Nearly every request property is optional, so an open schema would accept a misspelled one.
  function convertValue(node: unknown, location: string): SchemaNode {
    const schema = convertNode(node, location);
    return direction === 'request'
      ? { unevaluatedProperties: false, ...schema }
      : schema;
  }

  function convertNode(node: unknown, inlineLocation: string): SchemaNode {
    const { target, componentName } = resolveReference(document, node);
    const location = componentName ?? inlineLocation;
    const exception = exceptions.find(
      candidate =>
        candidate.direction === direction && candidate.location === location,
    );
    const original = nodeSchema.parse(target);
    const schema = exception ? exception.amendSchema(original) : original;

    for (const keyword of ['allOf', 'anyOf', 'oneOf'] as const) {
      schema[keyword] = schema[keyword]?.map((branch, index) =>
        convertNode(branch, `${location}.${keyword}[${index}]`),
      );
    }
    for (const keyword of ['items', 'additionalProperties'] as const) {
      if (typeof schema[keyword] === 'object')
        schema[keyword] = convertValue(
          schema[keyword],
          `${location}.${keyword}`,
        );
    }
    const properties = mapValues(schema.properties ?? {}, (property, name) =>
      convertValue(property, `${location}.${name}`),
    );
    return {
      ...schema,
      properties,
      not: schema.not && convertNode(schema.not, `${location}.not`),
      required: schema.required?.filter(
        name => !properties[name]?.[exemptionKeyword],
      ),
      // In OpenAPI 3.0, `nullable` has no effect without `type`. Ajv rejects that combination.
      nullable: schema.type ? schema.nullable : undefined,
    };
  }

  return convertValue(root, rootLocation);
}

/** Creates a function that lists the mismatches of a value. `coerceTypes` suits parameters, which are always text. */
export function createValidator(
  options: { coerceTypes?: 'array' } = {},
): (schema: SchemaNode, value: unknown) => string[] {
  const ajv = new Ajv({
    ...options,
    strict: false,
    formats: mapValues(
      FORMATS,
      format => (value: string) => format.safeParse(value).success,
    ),
  });
  const compiledSchemas = new Map<string, ValidateFunction>();

  return (schema, value) => {
    const cacheKey = JSON.stringify(schema);
    const validateValue = compiledSchemas.get(cacheKey) ?? ajv.compile(schema);
    compiledSchemas.set(cacheKey, validateValue);
    if (validateValue(value)) return [];

    return (validateValue.errors ?? []).map(
      ({ instancePath, message, params }) =>
        `${instancePath} ${message} ${JSON.stringify(params)}`.trim(),
    );
  };
}
