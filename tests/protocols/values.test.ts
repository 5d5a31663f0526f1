import fc from 'fast-check';
import { formatValue, maxWriteBytes, parseHex, parseValue, VALUE_FORMATS } from '@/lib/protocols/values';
import { hex, QUICK } from './support';

const refusal = (cause) => ({ ok: false, problem: expect.stringContaining(cause) });
const SIZES = { int8: 1, uint8: 1, int16: 2, uint16: 2, int32: 4, uint32: 4, float32: 4 };

test.each([
  '0a0b',
  '0A 0B',
  '0A:0B',
  '0x0A0B',
  '0x0A 0X0B',
  '0A-0B',
  '0A–0B',
  '0x0a, 0x0b,',
  ' 0A\u00a00B\n',
  '\u200e0A0B',
])('reads the hex %j', (input) => expect(parseHex(input)).toEqual({ ok: true, value: hex('0a0b') }));

test.each([
  ['uint16', '4660', '3412'],
  ['int8', '−128', '80'],
  ['int16', ' – 2 ', 'feff'],
  ['uint8', '+007', '07'],
  ['uint32', '4294967295', 'ffffffff'],
  ['int32', '-2147483648', '00000080'],
  ['float32', '−1.5', '0000c0bf'],
  ['float32', '.5E1', '0000a040'],
  ['text', ' é', '20c3a9'],
  ['text', '€€€€€€ab', `${'e282ac'.repeat(6)}6162`],
])('writes the %s %j', (format, input, bytes) => {
  expect(parseValue(input, format, 20)).toEqual({ ok: true, value: hex(bytes) });
});

test.each([
  ['hex', 'ABC', 'even number'],
  ['hex', 'A B', 'even number'],
  ['hex', '0G', '“G” is not a hex digit'],
  ['hex', '0😀', '“😀” is not a hex digit'],
  ['hex', '−10', 'minus'],
  ['hex', ' ', 'at least one byte'],
  ['hex', '0x', 'at least one byte'],
  ['hex', '00'.repeat(21), '21 bytes'],
  ['text', '', 'Type some text'],
  ['text', '€'.repeat(7), '21 bytes in UTF-8'],
  ['uint8', '', 'Type a number'],
  ['uint8', '256', '0 to 255'],
  ['uint8', '-1', '0 to 255'],
  ['int8', '128', '−128 to 127'],
  ['uint32', '4294967296', 'out of range'],
  ['int16', '1.5', 'whole number'],
  ['int16', '1.000', 'whole number'],
  ['int16', '1,000', 'comma'],
  ['int16', '1 000', 'without spaces'],
  ['int16', '0x10', 'looks like hex'],
  ['int16', '12abc', 'not a number'],
  ['float32', '1,5', 'comma'],
  ['float32', 'NaN', 'not a number'],
  ['float32', '4e38', 'out of range'],
  ['float32', '1e-50', 'too close to zero'],
  ['float32', '1e-500', 'too close to zero'],
])('refuses the %s %j', (format, input, cause) =>
  expect(parseValue(input, format, 20)).toEqual(refusal(cause)),
);

test.each([
  ['hex', '0a0b', '0A 0B'],
  ['uint16', '3412', '4660'],
  ['int16', 'feff', '-2'],
  ['uint32', 'ffffffff', '4294967295'],
  ['uint16', '0100 0200 ff', '1, 2 (1 byte left over: FF)'],
  ['float32', 'cdcccc3d', '0.1'],
  ['float32', 'ffff7f7f', '3.4028235e+38'],
  ['float32', '0000c07f 000080ff', 'NaN, -Infinity'],
  ['text', '68c3a9 00', 'hé\\x00'],
])('shows as %s the bytes %s', (format, bytes, value) => {
  expect(formatValue(hex(bytes), format)).toEqual({ ok: true, value });
});

test.each([
  ['uint32', '0102', 'too short for uint32: it has 2 bytes and needs 4'],
  ['text', 'ff', 'not UTF-8'],
  ['hex', '', 'empty'],
])('cannot show as %s the bytes "%s"', (format, bytes, cause) => {
  expect(formatValue(hex(bytes), format)).toEqual(refusal(cause));
});

test.each(Object.entries(SIZES))('a shown %s can be typed back to the same bytes', (format, size) => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: size, maxLength: size }), (bytes) => {
      const { value } = formatValue(bytes, format);
      fc.pre(Number.isFinite(Number(value)));
      expect(parseValue(value, format, size)).toEqual({ ok: true, value: bytes });
    }),
    QUICK,
  );
});

test('any bytes and any input give a value or a sentence, and never too many bytes', () => {
  const typed = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[-+0-9a-fx., :]{0,12}$/));
  fc.assert(
    fc.property(fc.constantFrom(...VALUE_FORMATS), fc.uint8Array(), typed, (format, bytes, input) => {
      const shown = formatValue(bytes, format);
      expect(shown.ok ? shown.value : shown.problem).not.toHaveLength(0);
      const parsed = parseValue(input, format, 4);
      if (parsed.ok) expect([1, 2, 3, 4]).toContain(parsed.value.length);
      else expect(parsed.problem).toMatch(/\.$/);
    }),
    QUICK,
  );
});

test('a write holds three bytes less than the MTU, and never over 512', () => {
  expect([23, 185, 517].map(maxWriteBytes)).toEqual([20, 182, 512]);
});
