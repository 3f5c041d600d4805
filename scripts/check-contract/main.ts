import { readFileSync } from 'node:fs';
import path from 'node:path';
import { partition } from 'es-toolkit/array';
import { listRequestFunctions, recordCalledFunctions } from './coverage';
import { EXCEPTIONS } from './exceptions';
import { checkGraphqlExchange, parseGraphqlSchema } from './graphqlContract';
import { parseOpenApiDocument } from './openApiDocument';
import { checkRestExchange, findUnusedExceptions } from './restContract';
import { runScenarios } from './runScenarios';

const USAGE = `Usage: npm run check:contract -- <schema directory>

The directory must hold:
  openapi.json          Cloudflare's OpenAPI document, from the repository cloudflare/api-schemas
  analytics-schema.gql  the schema of Cloudflare's GraphQL Analytics API, in SDL`;

function exitWithUsage(message: string): never {
  console.error(`${message}\n\n${USAGE}`);
  process.exit(2);
}

function readSchemaFile<Schema>(
  file: string,
  parseSchema: (text: string) => Schema,
): Schema {
  try {
    return parseSchema(readFileSync(file, 'utf8'));
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    return exitWithUsage(`Cannot load ${file}: ${error.message}`);
  }
}

async function checkContract(schemaDirectory: string): Promise<void> {
  const document = readSchemaFile(
    path.join(schemaDirectory, 'openapi.json'),
    parseOpenApiDocument,
  );
  const graphqlSchema = readSchemaFile(
    path.join(schemaDirectory, 'analytics-schema.gql'),
    parseGraphqlSchema,
  );
  const restContract = { document, exceptions: EXCEPTIONS };
  const requestFunctions = listRequestFunctions();

  const { result, calledFunctions } = await recordCalledFunctions(runScenarios);
  const [graphqlExchanges, restExchanges] = partition(
    result.exchanges,
    exchange => exchange.path === '/graphql',
  );

  const failures = new Set([
    ...restExchanges.flatMap(exchange =>
      checkRestExchange(restContract, exchange),
    ),
    ...graphqlExchanges.flatMap(exchange =>
      checkGraphqlExchange(graphqlSchema, exchange),
    ),
    ...result.failures,
    ...requestFunctions
      .filter(functionId => !calledFunctions.includes(functionId))
      .map(functionId => `${functionId}: no scenario calls this function`),
    ...findUnusedExceptions(restContract, restExchanges).map(
      ({ location, reason }) => `${location}: unused exception "${reason}"`,
    ),
  ]);

  console.log(
    `Checked ${requestFunctions.length} request functions with ${restExchanges.length} REST and ` +
      `${graphqlExchanges.length} GraphQL requests: ${failures.size} failures, ${EXCEPTIONS.length} exceptions`,
  );
  for (const failure of failures) console.error(`- ${failure}`);
  if (failures.size > 0) process.exitCode = 1;
}

const [directoryArgument, ...extraArguments] = process.argv.slice(2);
if (!directoryArgument || extraArguments.length > 0)
  exitWithUsage('Expected exactly one argument, the schema directory.');

// npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
void checkContract(path.resolve(process.env.INIT_CWD ?? '', directoryArgument));
