// Parses every Swift and Kotlin file. It finds syntax errors only, not type errors.
// The npm script passes --liftoff-only, which skips V8's costly optimization of the large grammars.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { Language, Parser, type Node } from 'web-tree-sitter';

const GRAMMAR_PATHS = {
  '*.swift': require.resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm'),
  '*.kt': require.resolve('tree-sitter-wasms/out/tree-sitter-kotlin.wasm'),
};

function listFiles(pattern: string): string[] {
  const output = execFileSync(
    'git',
    ['ls-files', '--cached', '--others', '--exclude-standard', pattern],
    { encoding: 'utf8' },
  );
  return output.split('\n').filter(Boolean);
}

/** Returns the innermost nodes that contain an error. */
function findErrorNodes(node: Node | null): Node[] {
  if (!node?.hasError) return [];
  const errorNodes = node.children.flatMap(findErrorNodes);
  return errorNodes.length > 0 ? errorNodes : [node];
}

function listSyntaxErrors(parser: Parser, filePath: string): string[] {
  const tree = parser.parse(readFileSync(filePath, 'utf8'));
  if (!tree) throw new Error(`The parser returned no tree for ${filePath}`);
  return findErrorNodes(tree.rootNode).map(
    ({ startPosition: { row, column } }) =>
      `${filePath}:${row + 1}:${column + 1}: syntax error`,
  );
}

async function checkNativeSyntax(): Promise<void> {
  await Parser.init();
  for (const [pattern, grammarPath] of Object.entries(GRAMMAR_PATHS)) {
    const parser = new Parser().setLanguage(await Language.load(grammarPath));
    const filePaths = listFiles(pattern);
    const errors = filePaths.flatMap(filePath =>
      listSyntaxErrors(parser, filePath),
    );

    errors.forEach(error => console.error(error));
    console.log(
      `${pattern}: ${filePaths.length} files, ${errors.length} errors`,
    );
    if (errors.length > 0 || filePaths.length === 0) process.exitCode = 1;
  }
}

void checkNativeSyntax();
