import { checkMaxHr, checkNickname } from '@/lib/inputRules';

test.each([
  ['  Gym   buds\n', 'Gym buds'],
  ['x'.repeat(40), 'x'.repeat(40)],
  ['👩‍👩‍👧‍👦'.repeat(40), '👩‍👩‍👧‍👦'.repeat(40)],
  [` ${'🇳🇴'.repeat(40)} `, '🇳🇴'.repeat(40)],
  ['<b>&"', '<b>&"'],
])('nickname %j is taken', (typed, value) => expect(checkNickname(typed)).toEqual({ ok: true, value }));

test.each([
  ['', /Enter/],
  [' \u00a0\u200b ', /Enter/],
  ['x'.repeat(41), /40 characters/],
  ['🎧'.repeat(41), /40 characters/],
  [`e${'\u0301'.repeat(5000)}`, /too long/],
])('nickname %#, which is empty or too long, is refused', (typed, problem) => {
  expect(checkNickname(typed).problem).toMatch(problem);
});

test.each([
  ['a Hangul filler', '\u3164\uffa0\u115f'],
  ['a blank Braille cell', '\u2800'],
  ['direction marks', '\u202e\u2066\u061c'],
  ['tag characters', '\u{e0041}\u{e007f}'],
  ['variation selectors', '\ufe00\u{e0100}'],
  ['control characters', '\u007f\u0085'],
  ['joiners', '\u034f\u180e\u2063'],
])('a nickname of only %s is refused', (_, typed) => {
  expect(checkNickname(typed)).toEqual({ ok: false, problem: 'Enter a nickname.' });
});

test.each(['185', ' 185 ', '185 BPM', '１８５'])('maximum heart rate %j is 185', (typed) => {
  expect(checkMaxHr(typed)).toEqual({ ok: true, value: 185 });
});

test.each(['', '99', '241', '18.5', '1e2', '-185'])('maximum heart rate %j is refused', (typed) => {
  expect(checkMaxHr(typed).problem).toMatch(/whole number from 100 to 240/);
});
