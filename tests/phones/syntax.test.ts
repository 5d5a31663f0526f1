import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT } from '@/scripts/phones/project';
import { checkSyntax, nativeSources } from '@/scripts/phones/syntax';

const read = (file) => readFileSync(path.join(ROOT, file), 'utf8');
const dropLast = (token) => (source) => {
  const index = source.lastIndexOf(token);
  return source.slice(0, index) + source.slice(index + 1);
};

test('the Kotlin, the Swift and the patched Java are all checked', () => {
  expect(nativeSources().map((file) => path.basename(file))).toEqual(
    expect.arrayContaining(['PocketModule.kt', 'DeviceLists.kt', 'PocketModule.swift', 'BleModule.java']),
  );
});

describe.each(nativeSources())('%s', (file) => {
  it('parses', () => expect(() => checkSyntax(file, read(file))).not.toThrow());

  it.each([
    ['a missing brace', dropLast('}')],
    ['a missing bracket', dropLast(')')],
    ['a stray brace', (source) => `${source}}\n`],
  ])('fails with %s', (_, damage) => {
    expect(() => checkSyntax(file, damage(read(file)))).toThrow(/:\d+ does not parse/);
  });
});

test('Java without a semicolon fails, on its line', () => {
  expect(() => checkSyntax('A.java', 'class A {\n  int a = 1\n}\n')).toThrow('A.java:2 does not parse.');
});
