import type { DeviceKind } from '@/types/records';
import type { Family, Phrases } from './family';

/** How much of a word has to be left in a name that was cut off inside it. */
const MIN_CUT_LETTERS = { makerKnown: 4, makerUnknown: 7, afterAnotherWord: 2 };
const NEVER = /(?!)/;

/** A family's name patterns, compiled. They apply to a name from `foldName`. */
export interface NameMatcher {
  family: Family;
  /** Finds a brand or a product line that shows the maker. */
  maker: RegExp;
  brand: RegExp;
  /** Each finds a product line, in a name that is known to be this maker's. */
  kinds: { kind: DeviceKind; phrases: string[]; pattern: RegExp }[];
}

export function compileNames(family: Family): NameMatcher {
  const brands = (family.brands ?? []).map(whole);
  const lines = entriesOf(family.lines);
  return {
    family,
    maker: anyOf([
      ...brands,
      ...lines.flatMap(([kind, phrases]) => sources(kind, phrases, MIN_CUT_LETTERS.makerUnknown)),
    ]),
    brand: anyOf(brands),
    kinds: [...lines, ...entriesOf(family.words)].map(([kind, phrases]) => ({
      kind,
      phrases,
      pattern: anyOf(sources(kind, phrases, MIN_CUT_LETTERS.makerKnown)),
    })),
  };
}

/** The letters that a cut-off name lacks, given the part of a phrase that it ends with. */
export function missingLetters(phrases: string[], found: string): string {
  if (phrases.includes(found)) return '';
  return phrases.find((phrase) => phrase.startsWith(found))?.slice(found.length) ?? '';
}

function entriesOf(phrases: Phrases = {}): [DeviceKind, string[]][] {
  return Object.entries(phrases) as [DeviceKind, string[]][];
}

/** Part of a word is never enough to call something clutter. */
function sources(kind: DeviceKind, phrases: string[], minCutLetters: number): string[] {
  const cut = kind === 'other' ? [] : phrases.flatMap((phrase) => cutOff(phrase, minCutLetters));
  return [...phrases.map(whole), ...cut];
}

/** A number may follow a word directly, as in "Buds3", but the word or number may not run on. */
function whole(phrase: string): string {
  if (/[a-z]$/.test(phrase)) return `${escaped(phrase)}(?![a-z])`;
  return /\d$/.test(phrase) ? `${escaped(phrase)}(?!\\d)` : escaped(phrase);
}

/** The ways in which a name can end inside the phrase's last word. */
function cutOff(phrase: string, minLetters: number): string[] {
  const lastWordAt = phrase.lastIndexOf(' ') + 1;
  const shortest = Math.max(minLetters, lastWordAt + MIN_CUT_LETTERS.afterAnotherWord);
  const endings: string[] = [];
  for (let length = shortest; length < phrase.length; length++)
    endings.push(`${escaped(phrase.slice(0, length))}$`);
  return endings;
}

function escaped(text: string): string {
  return text.replace(/[^\w ]/g, '\\$&');
}

function anyOf(alternatives: string[]): RegExp {
  return alternatives.length === 0 ? NEVER : new RegExp(`(?<![a-z0-9])(?:${alternatives.join('|')})`);
}
