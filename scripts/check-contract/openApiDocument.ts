import get from 'es-toolkit/compat/get';
import { z } from 'zod';

const securitySchema = z.array(z.record(z.string(), z.unknown()));

const documentSchema = z.object({
  paths: z.record(z.string(), z.record(z.string(), z.unknown())),
  security: securitySchema,
  components: z.looseObject({
    securitySchemes: z.record(
      z.string(),
      // The header that carries the credential. A bearer scheme does not name it.
      z.object({ name: z.string().default('Authorization') }),
    ),
  }),
});

const operationSchema = z.object({
  deprecated: z.boolean().default(false),
  security: securitySchema.optional(),
  parameters: z.array(z.unknown()).default([]),
  requestBody: z.unknown().optional(),
  responses: z.record(z.string(), z.unknown()),
});

const parameterSchema = z.object({
  name: z.string(),
  in: z.enum(['path', 'query', 'header']),
  required: z.boolean().default(false),
  schema: z.unknown(),
});

const bodySchema = z.object({
  required: z.boolean().default(false),
  content: z.record(z.string(), z.object({ schema: z.unknown() })).default({}),
});

const referenceSchema = z.object({ $ref: z.string() });

export type OpenApiDocument = z.infer<typeof documentSchema>;

export type BodyDefinition = z.infer<typeof bodySchema>;

export type Operation = {
  /** The method and the path template, such as `GET /zones/{zone_id}`. */
  name: string;
  isDeprecated: boolean;
  pathValues: Record<string, string>;
  /** One list of lower-case header names for each accepted kind of credential. */
  authHeaderSets: string[][];
  parameters: z.infer<typeof parameterSchema>[];
  requestBody?: BodyDefinition;
  /** By status code or range, such as `200` or `4XX`. */
  responses: Map<string, BodyDefinition>;
};

export function parseOpenApiDocument(text: string): OpenApiDocument {
  const result = documentSchema.safeParse(JSON.parse(text));
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

/** Follows `node` if it is a `$ref`. `componentName` is undefined if it is not. */
export function resolveReference(
  document: OpenApiDocument,
  node: unknown,
): { target: unknown; componentName?: string } {
  const reference = referenceSchema.safeParse(node).data;
  if (!reference) return { target: node };
  const keys = reference.$ref.split('/').slice(1);
  return {
    componentName: keys.at(-1),
    ...resolveReference(document, get(document, keys)),
  };
}

function matchPath(template: string, path: string): RegExpExecArray | null {
  const pattern = template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  return new RegExp(`^${pattern}$`).exec(path);
}

/** Returns the matching template with the fewest parameters, so that `/batch` wins over `/{dns_record_id}`. */
function findTemplate(
  document: OpenApiDocument,
  path: string,
): string | undefined {
  return Object.keys(document.paths)
    .filter(template => matchPath(template, path))
    .sort((left, right) => left.split('{').length - right.split('{').length)[0];
}

export function findOperation(
  document: OpenApiDocument,
  { method, path }: { method: string; path: string },
): Operation | undefined {
  const template = findTemplate(document, path);
  const node = template && document.paths[template]?.[method.toLowerCase()];
  if (!template || !node) return undefined;

  const parseBody = (body: unknown): BodyDefinition =>
    bodySchema.parse(resolveReference(document, body).target);
  const getHeaderName = (scheme: string): string =>
    (document.components.securitySchemes[scheme]?.name ?? scheme).toLowerCase();

  const { deprecated, security, parameters, requestBody, responses } =
    operationSchema.parse(node);
  return {
    name: `${method} ${template}`,
    isDeprecated: deprecated,
    pathValues: { ...matchPath(template, path)?.groups },
    authHeaderSets: (security ?? document.security).map(requirement =>
      Object.keys(requirement).map(getHeaderName),
    ),
    parameters: parameters.map(parameter =>
      parameterSchema.parse(resolveReference(document, parameter).target),
    ),
    requestBody: requestBody ? parseBody(requestBody) : undefined,
    responses: new Map(
      Object.entries(responses).map(([key, body]) => [key, parseBody(body)]),
    ),
  };
}
