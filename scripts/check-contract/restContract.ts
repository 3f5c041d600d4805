import {
  createValidator,
  toJsonSchema,
  type Direction,
  type SchemaException,
} from './jsonSchema';
import {
  findOperation,
  type BodyDefinition,
  type OpenApiDocument,
  type Operation,
} from './openApiDocument';
import type { Exchange } from './recorder';

// HTTP itself defines these, so an OpenAPI operation does not declare them.
const STANDARD_HEADERS = ['accept', 'cache-control', 'content-type'];

/** Replaces the security requirements of one operation. */
export type SecurityException = {
  /** The operation's name. */
  location: string;
  /** The behaviour of the real service that justifies the exception. */
  reason: string;
  authHeaderSets: Operation['authHeaderSets'];
};

export type RestException = SchemaException | SecurityException;

export type RestContract = {
  document: OpenApiDocument;
  exceptions: RestException[];
};

type Message = { direction: Direction; location: string; body: unknown };

const validateJson = createValidator();
const validateText = createValidator({ coerceTypes: 'array' });

function convertSchema(
  { document, exceptions }: RestContract,
  node: unknown,
  { direction, location }: Omit<Message, 'body'>,
): ReturnType<typeof toJsonSchema> {
  return toJsonSchema(node, location, {
    document,
    direction,
    exceptions: exceptions.filter(exception => 'amendSchema' in exception),
  });
}

function checkCredential(
  { exceptions }: RestContract,
  operation: Operation,
  { headers }: Exchange,
): string[] {
  const { authHeaderSets } =
    exceptions
      .filter(exception => 'authHeaderSets' in exception)
      .find(({ location }) => location === operation.name) ?? operation;
  if (authHeaderSets.some(names => names.every(name => name in headers)))
    return [];
  const alternatives = authHeaderSets.map(names => names.join(' + '));
  return [`${operation.name}: requires headers ${alternatives.join(' or ')}`];
}

function checkParameters(
  contract: RestContract,
  operation: Operation,
  kind: 'path' | 'query' | 'header',
  values: Record<string, string>,
): string[] {
  const parameters = operation.parameters
    .filter(parameter => parameter.in === kind)
    .map(parameter => ({
      ...parameter,
      name: kind === 'header' ? parameter.name.toLowerCase() : parameter.name,
    }));
  const declaredNames = parameters.map(({ name }) => name);
  if (kind === 'header')
    declaredNames.push(...STANDARD_HEADERS, ...operation.authHeaderSets.flat());

  const mismatches = Object.keys(values)
    .filter(name => !declaredNames.includes(name))
    .map(name => `${operation.name} ${kind}.${name}: is not declared`);
  for (const { name, required, schema } of parameters) {
    const location = `${operation.name} ${kind}.${name}`;
    if (name in values) {
      const errors = validateText(
        convertSchema(contract, schema, { direction: 'request', location }),
        values[name],
      );
      mismatches.push(...errors.map(error => `${location}: ${error}`));
    } else if (required) {
      mismatches.push(`${location}: is required`);
    }
  }
  return mismatches;
}

function checkBody(
  contract: RestContract,
  definition: BodyDefinition | undefined,
  message: Message,
): string[] {
  const { location, body } = message;
  if (body === undefined)
    return definition?.required ? [`${location}: is required`] : [];

  const schema = definition?.content['application/json']?.schema;
  if (!schema) return [`${location}: no JSON content is declared`];
  return validateJson(convertSchema(contract, schema, message), body).map(
    error => `${location}: ${error}`,
  );
}

/** Lists the mismatches between `exchange` and its operation. */
export function checkRestExchange(
  contract: RestContract,
  exchange: Exchange,
): string[] {
  const { method, path, query, headers, status } = exchange;
  const operation = findOperation(contract.document, exchange);
  if (!operation) return [`${method} ${path}: matches no operation`];

  const { name, responses } = operation;
  const response =
    responses.get(String(status)) ??
    responses.get(`${Math.floor(status / 100)}XX`);
  return [
    ...(operation.isDeprecated ? [`${name}: is deprecated`] : []),
    ...checkCredential(contract, operation, exchange),
    ...checkParameters(contract, operation, 'path', operation.pathValues),
    ...checkParameters(contract, operation, 'query', query),
    ...checkParameters(contract, operation, 'header', headers),
    ...checkBody(contract, operation.requestBody, {
      direction: 'request',
      location: `${name} body`,
      body: exchange.requestBody,
    }),
    ...checkBody(contract, response, {
      direction: 'response',
      location: `${name} response ${status}`,
      body: exchange.responseBody,
    }),
  ];
}

/** Lists the exceptions whose removal changes the result of no exchange. */
export function findUnusedExceptions(
  contract: RestContract,
  exchanges: Exchange[],
): RestException[] {
  const results = exchanges.map(exchange =>
    checkRestExchange(contract, exchange).join(),
  );
  return contract.exceptions.filter(exception => {
    const reducedContract = {
      ...contract,
      exceptions: contract.exceptions.filter(other => other !== exception),
    };
    return exchanges.every(
      (exchange, index) =>
        checkRestExchange(reducedContract, exchange).join() === results[index],
    );
  });
}
