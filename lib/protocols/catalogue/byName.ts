import type { DeviceKind, Product } from '@/types/records';
import { FAMILIES } from './families';
import { plainProduct, type Family } from './family';
import { compileNames, missingLetters, type NameMatcher } from './nameMatching';
import { foldName, plainName } from './pairedName';
import { EVIDENCE, evidenceFor, mergeProducts, UNKNOWN_PRODUCT } from './product';

const MATCHERS = FAMILIES.filter(({ brands, lines }) => brands ?? lines).map(compileNames);
const MATCHER_BY_KEY = new Map<string | null, NameMatcher>(
  MATCHERS.map((matcher) => [matcher.family.key, matcher]),
);

const plainWord = (pattern: RegExp, kind: DeviceKind, description: string): [RegExp, Product] => [
  pattern,
  { ...UNKNOWN_PRODUCT, kind, description, evidence: evidenceFor(kind, EVIDENCE.word) },
];

/** Words that any maker or owner may use. Things that get lost come first. */
const PLAIN_WORDS = [
  plainWord(/buds|earbud|ear ?phone|tws(?![a-z])/, 'earbuds', 'Earbuds'),
  plainWord(/head ?(phone|set)/, 'earbuds', 'Headphones'),
  plainWord(/hearing aid/, 'earbuds', 'Hearing aid'),
  plainWord(/watch(?![a-z])/, 'watch', 'Watch'),
  plainWord(/\b(mi|smart|wrist)?band(?![a-z])/, 'band', 'Fitness band'),
  plainWord(/speaker|soundbar/, 'other', 'Speaker'),
  plainWord(/\bi?phone\b/, 'other', 'Phone'),
];

/** What a name shows. `markedFamily` is the family that the rest of the advertisement points to. */
export function readName(sent: string, markedFamily: string | null): Product {
  const name = plainName(sent).normalize('NFC');
  const folded = foldName(name);
  const named =
    MATCHERS.find(({ maker }) => maker.test(folded)) ??
    MATCHERS.find(({ family }) => family.nameForm?.test(sent));
  const matcher = named ?? MATCHER_BY_KEY.get(markedFamily);
  const line = matcher && readLine(matcher, name, folded);
  if (line) return line;
  const byWord = PLAIN_WORDS.find(([pattern]) => pattern.test(folded))?.[1] ?? UNKNOWN_PRODUCT;
  return named ? mergeProducts(plainProduct(named.family), byWord) : byWord;
}

function readLine({ family, brand, kinds }: NameMatcher, heard: string, folded: string): Product | null {
  for (const { kind, phrases, pattern } of kinds) {
    const match = pattern.exec(folded);
    if (match === null) continue;
    const product = { ...plainProduct(family), kind, evidence: EVIDENCE.modelName };
    const missing = missingLetters(phrases, match[0]);
    const name = heard + (/[A-Z]{2}$/.test(heard) ? missing.toUpperCase() : missing);
    const lineEnd = match.index + match[0].length + missing.length;
    if (family.describeLine)
      return { ...product, description: family.describeLine(name.slice(match.index, lineEnd)) };

    // Whatever comes before the brand or the line is the owner's: "Jo's Galaxy Buds2".
    const start = Math.min(match.index, brand.exec(folded)?.index ?? match.index);
    const withoutUnit = family.unitSuffix ? name.replace(family.unitSuffix, '') : name;
    const model = modelName(family, withoutUnit.slice(start));
    // The name of a line with nothing after it, such as "Forerunner", fits many models.
    const isExact = withoutUnit.length > lineEnd || /[\d)]$/.test(withoutUnit);
    return { ...product, model: isExact ? model : null, description: `${family.maker} ${model}`.trim() };
  }
  return null;
}

function modelName({ maker = '', modelPrefix }: Family, text: string): string {
  const model = (foldName(text).startsWith(foldName(maker)) ? text.slice(maker.length) : text).trim();
  const lacksPrefix = modelPrefix && !foldName(model).startsWith(foldName(modelPrefix));
  return lacksPrefix ? `${modelPrefix} ${model}` : model;
}
