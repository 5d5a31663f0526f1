import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import java from '@ast-grep/lang-java';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { patchedFiles } from './patches';
import { ROOT } from './project';

const LANGUAGES: Record<string, string> = { '.java': 'java', '.kt': 'kotlin', '.swift': 'swift' };

registerDynamicLanguage({ java, kotlin, swift });

/** The parser marks text that it had to skip, and invents an empty token for one that is missing. */
function findFault(node: SgNode): SgNode | undefined {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return node;
  return node.children().map(findFault).find(Boolean);
}

/** Grammar only: a wrong name or type still passes. */
export function checkSyntax(file: string, source: string): void {
  const language = LANGUAGES[path.extname(file)];
  assert.ok(language, `${file} is not Java, Kotlin or Swift.`);
  const fault = findFault(parse(language, source).root());
  if (fault) assert.fail(`${file}:${fault.range().start.line + 1} does not parse.`);
}

/** The app's own native code, and the library files that it patches. */
export function nativeSources(): string[] {
  const own = readdirSync(path.join(ROOT, 'modules'), { recursive: true, encoding: 'utf8' });
  return [...own.map((file) => path.join('modules', file)), ...patchedFiles()].filter(
    (file) => path.extname(file) in LANGUAGES,
  );
}

export function checkNativeSyntax(): void {
  for (const file of nativeSources()) checkSyntax(file, readFileSync(path.join(ROOT, file), 'utf8'));
}
