/** Bose and Shokz put "LE-" first and Sony "LE_". JBL ends with "-LE" and Samsung with " LE". */
const LOW_ENERGY_MARKER = /^LE[-_](?=.)|(?<=.)[- ]LE$/g;
/** Bose sends this in place of a name. */
const PLACEHOLDER = /^LE-reserved/i;
/** Names are cut to fit a packet. One that is shorter than this as sent had room to be whole. */
const MIN_CUT_NAME_LENGTH = 16;
const UNIT_SUFFIX = /\([0-9a-z]{4}\)$/;
const NOT_ASCII = /[\u0080-\uffff]/g;

/** The name without the marker that makers add to its low-energy form. */
export function plainName(advertised: string): string {
  return advertised.trim().replace(LOW_ENERGY_MARKER, '').trim();
}

/** Lower case, without accents or curly apostrophes. Each letter of a composed (NFC) name keeps its place. */
export function foldName(name: string): string {
  return name
    .replace(NOT_ASCII, (letter) =>
      letter === '’' ? "'" : (/^[a-z]/i.exec(letter.normalize('NFD'))?.[0] ?? letter),
    )
    .toLowerCase();
}

/** Whether a name on the air is that of a device in the phone's paired list. */
export function isSameName(advertised: string, paired: string): boolean {
  if (PLACEHOLDER.test(advertised)) return false;
  const heard = comparable(advertised);
  const listed = comparable(paired);
  if (heard === '') return false;
  if (heard === listed) return true;
  // Samsung may leave out "Galaxy", but the unit's own four characters stay.
  if (UNIT_SUFFIX.test(heard) && listed.endsWith(` ${heard}`)) return true;
  // A final marker shows that the name's end was sent.
  const mayBeCut = advertised.length >= MIN_CUT_NAME_LENGTH && !/[- ]LE$/.test(advertised);
  return mayBeCut && [`${listed} le`, `${listed}-le`].some((whole) => whole.startsWith(heard));
}

function comparable(name: string): string {
  return foldName(plainName(name).normalize('NFC')).replace(/\s+/g, ' ');
}
