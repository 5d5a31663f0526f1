import type { Checked } from '@/utils/checked';

import { fromHex } from './bytes';

/** Hyphens, dashes and minus signs that keyboards and pasted text put in place of "-". */
const DASHES = /[\u2010-\u2015\u2212\ufe63\uff0d]/g;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const HEX_SEPARATORS = /[\s:,;_-]+/;
const INTEGER = /^[+-]?\d+$/;
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

export function refuse(problem: string): Checked<never> {
  return { ok: false, problem };
}

/** Takes bytes run together or separated, with or without "0x". A group of odd length is never guessed at. */
export function parseHex(input: string): Checked<Uint8Array> {
  const text = tidy(input);
  if (text.startsWith('-')) return refuse('Hex has no minus sign. Type the bytes, such as 0A 0B.');
  const groups = text.split(HEX_SEPARATORS).map((group) => group.replace(/^0x/i, ''));
  const digits = groups.join('');
  if (digits === '') return refuse('Type at least one byte in hex, such as 0A 0B.');

  const stranger = /[^0-9a-f]/iu.exec(digits);
  if (stranger) return refuse(`“${stranger[0]}” is not a hex digit. Use 0–9 and A–F.`);
  const odd = groups.find((group) => group.length % 2 === 1);
  if (odd)
    return refuse(`Hex needs an even number of digits, two for each byte: “${odd}” has ${odd.length}.`);
  return { ok: true, value: fromHex(digits) };
}

/** Takes one decimal number. A comma is refused, since it marks decimals in some places and thousands in others. */
export function parseNumber(input: string, kind: 'integer' | 'float'): Checked<number> {
  const text = tidy(input).replace(/^([+-])\s+/, '$1');
  if (text === '') return refuse('Type a number.');
  if ((kind === 'integer' ? INTEGER : DECIMAL).test(text)) {
    const value = Number(text);
    const vanished = value === 0 && /^[^e]*[1-9]/i.test(text);
    return vanished ? refuse(`“${text}” is too close to zero to send.`) : { ok: true, value };
  }

  if (/^[+-]?0x/i.test(text))
    return refuse(`“${text}” looks like hex. Type it in decimal, or choose the hex format.`);
  if (/\d,|,\d/.test(text)) {
    const advice =
      kind === 'integer' ? 'Type a whole number without one.' : 'Use a point for decimals, as in 1000.5.';
    return refuse(`A comma could mark decimals or thousands. ${advice}`);
  }
  if (/\d[\s_'’]+[+-]?\d/.test(text)) return refuse('Type one number, without spaces or separators.');
  if (DECIMAL.test(text))
    return refuse('This format takes a whole number, without a decimal point or an exponent.');
  return refuse(`“${text}” is not a number.`);
}

function tidy(input: string): string {
  return input.replace(INVISIBLE, '').replace(DASHES, '-').trim();
}
