import { readdirSync } from 'node:fs';
import { Session } from 'node:inspector/promises';
import path from 'node:path';
import ts from 'typescript';

const SOURCE_DIRECTORY = 'src/cloudflare';
const CLIENT_TYPE_NAME = 'CloudflareClient';

/** Returns an id such as `zones.ts listZones`. `file` is a path or a URL. */
function getFunctionId(file: string, functionName: string): string {
  return `${file.split(`${SOURCE_DIRECTORY}/`).at(-1)} ${functionName}`;
}

/** Returns the id of each exported function that takes a client. */
export function listRequestFunctions(): string[] {
  const files = readdirSync(SOURCE_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(name => name.endsWith('.ts'))
    .map(name => path.resolve(SOURCE_DIRECTORY, name));
  const program = ts.createProgram(files, { noLib: true, noResolve: true });
  const checker = program.getTypeChecker();

  const isClient = (parameter: ts.Symbol): boolean =>
    checker.getTypeOfSymbol(parameter).aliasSymbol?.name === CLIENT_TYPE_NAME;
  const isRequestFunction = (symbol: ts.Symbol): boolean =>
    checker
      .getTypeOfSymbol(symbol)
      .getCallSignatures()
      .some(signature => signature.parameters.some(isClient));

  const functionIds = program.getSourceFiles().flatMap(file => {
    const moduleSymbol = checker.getSymbolAtLocation(file);
    return (moduleSymbol ? checker.getExportsOfModule(moduleSymbol) : [])
      .filter(isRequestFunction)
      .map(({ name }) => getFunctionId(file.fileName, name));
  });
  if (functionIds.length === 0)
    throw new Error(
      `No function in ${SOURCE_DIRECTORY} takes a ${CLIENT_TYPE_NAME}`,
    );
  return functionIds;
}

/** Returns the result of `runTask`, and the id of each function that V8 saw called meanwhile. */
export async function recordCalledFunctions<Result>(
  runTask: () => Promise<Result>,
): Promise<{ result: Result; calledFunctions: string[] }> {
  const inspector = new Session();
  inspector.connect();
  try {
    await inspector.post('Profiler.enable');
    await inspector.post('Profiler.startPreciseCoverage', { callCount: true });
    const result = await runTask();
    const coverage = await inspector.post('Profiler.takePreciseCoverage');
    const calledFunctions = coverage.result.flatMap(({ url, functions }) =>
      functions
        .filter(({ ranges }) => ranges.some(({ count }) => count > 0))
        .map(({ functionName }) => getFunctionId(url, functionName)),
    );
    return { result, calledFunctions };
  } finally {
    inspector.disconnect();
  }
}
