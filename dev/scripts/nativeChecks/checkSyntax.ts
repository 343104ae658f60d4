import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const LANGUAGE_BY_EXTENSION: Record<string, string> = { '.swift': 'swift', '.kt': 'kotlin' };

/** The parser recovers from an error by skipping text, or by inserting an empty token. */
function findErrorNodes(node: SgNode): SgNode[] {
  const isInserted = node.isLeaf() && !node.isNamed() && node.text() === '';
  return node.kind() === 'ERROR' || isInserted ? [node] : node.children().flatMap(findErrorNodes);
}

function listSyntaxErrors(filePath: string, language: string): string[] {
  const root = parse(language, readFileSync(filePath, 'utf8')).root();
  return findErrorNodes(root).map((node) => `${filePath}:${node.range().start.line + 1}`);
}

/** Parses every Swift and Kotlin file under `directories`, and returns their count. It checks no types. */
export function checkSyntax(directories: string[]): number {
  registerDynamicLanguage({ kotlin, swift });
  const sources = directories.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' }).flatMap((fileName) => {
      const language = LANGUAGE_BY_EXTENSION[path.extname(fileName)];
      return language ? { filePath: path.join(directory, fileName), language } : [];
    }),
  );
  assert.deepEqual(
    sources.flatMap(({ filePath, language }) => listSyntaxErrors(filePath, language)),
    [],
  );
  return sources.length;
}
