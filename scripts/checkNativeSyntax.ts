/** `npm run check:native`: parses every Swift and Kotlin file. It needs no platform SDK, and checks no types. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import Parser from 'web-tree-sitter';

const FILE_PATTERNS = { swift: '*.swift', kotlin: '*.kt' };

function listSourceFiles(pattern: string): string[] {
  const gitArguments = ['ls-files', '--cached', '--others', '--exclude-standard', pattern];
  return execFileSync('git', gitArguments, { encoding: 'utf8' }).trim().split('\n');
}

function findErrorNode(node: Parser.SyntaxNode): Parser.SyntaxNode {
  const child = node.children.find(({ hasError }) => hasError);
  return child ? findErrorNode(child) : node;
}

async function checkSyntax(): Promise<void> {
  await Parser.init();
  const parser = new Parser();
  for (const [language, pattern] of Object.entries(FILE_PATTERNS)) {
    const grammarPath = `node_modules/tree-sitter-wasms/out/tree-sitter-${language}.wasm`;
    parser.setLanguage(await Parser.Language.load(grammarPath));
    const filePaths = listSourceFiles(pattern);
    for (const filePath of filePaths) {
      const { rootNode } = parser.parse(readFileSync(filePath, 'utf8'));
      if (rootNode.hasError) {
        console.error(`${filePath}:${findErrorNode(rootNode).startPosition.row + 1}: syntax error`);
        process.exitCode = 1;
      }
    }
    console.log(`${language}: parsed ${filePaths.length} files`);
  }
}

checkSyntax();
