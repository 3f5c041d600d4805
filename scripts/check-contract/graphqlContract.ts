import {
  buildSchema,
  executeSync,
  getOperationAST,
  isScalarType,
  parse,
  validate,
  valueFromASTUntyped,
  type GraphQLSchema,
} from 'graphql';
import { z } from 'zod';
import type { Exchange } from './recorder';

// The schema declares these scalars by name only, so by default they would accept any value.
const SCALARS: Record<string, z.ZodType> = {
  Date: z.iso.date(),
  Time: z.iso.datetime({ precision: 0 }),
  string: z.string(),
  bytes: z.string(),
  bool: z.boolean(),
  float32: z.number(),
  float64: z.number(),
  int8: z.int(),
  int16: z.int(),
  int32: z.int(),
  int64: z.int(),
  uint8: z.int().nonnegative(),
  uint16: z.int().nonnegative(),
  uint32: z.int().nonnegative(),
  uint64: z.int().nonnegative(),
};

const requestSchema = z.strictObject({
  query: z.string(),
  variables: z.record(z.string(), z.unknown()),
});

const responseSchema = z.object({ data: z.unknown() });

export function parseGraphqlSchema(text: string): GraphQLSchema {
  const schema = buildSchema(text);
  for (const [name, valueSchema] of Object.entries(SCALARS)) {
    const scalar = schema.getType(name);
    if (!isScalarType(scalar)) throw new Error(`Scalar ${name} is missing`);

    const parseValue = (value: unknown): unknown => {
      if (valueSchema.safeParse(value).success) return value;
      throw new TypeError(`${JSON.stringify(value)} is not a valid ${name}`);
    };
    scalar.serialize = parseValue;
    scalar.parseValue = parseValue;
    scalar.parseLiteral = node => parseValue(valueFromASTUntyped(node));
  }
  return schema;
}

/** Lists the mismatches of the document, its variables and the response's `data`. */
export function checkGraphqlExchange(
  schema: GraphQLSchema,
  { requestBody, responseBody }: Exchange,
): string[] {
  const { query, variables } = requestSchema.parse(requestBody);
  const { data } = responseSchema.parse(responseBody);
  const document = parse(query);
  const operation = getOperationAST(document);
  const location = `GraphQL ${operation?.name?.value ?? 'query'}`;

  const documentErrors = validate(schema, document);
  if (documentErrors.length > 0)
    return documentErrors.map(({ message }) => `${location}: ${message}`);

  const declaredNames = (operation?.variableDefinitions ?? []).map(
    ({ variable }) => variable.name.value,
  );
  const undeclaredNames = Object.keys(variables).filter(
    name => !declaredNames.includes(name),
  );
  // Executing the document over the recorded `data` checks the variables and the type of each returned value.
  const { errors = [] } = executeSync({
    schema,
    document,
    variableValues: variables,
    rootValue: data,
    fieldResolver: (source, _arguments, _context, { path }) =>
      source?.[path.key],
  });
  return [
    ...undeclaredNames.map(name => `${location}: $${name} is not declared`),
    // Every row repeats the error of the first.
    ...errors
      .slice(0, 1)
      .map(
        ({ path = ['variables'], message }) =>
          `${location} ${path.join('.')}: ${message}`,
      ),
  ];
}
