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

test.each(['185', ' 185 ', '185 BPM', '１８５'])('maximum heart rate %j is 185', (typed) => {
  expect(checkMaxHr(typed)).toEqual({ ok: true, value: 185 });
});

test.each(['', '99', '241', '18.5', '1e2', '-185'])('maximum heart rate %j is refused', (typed) => {
  expect(checkMaxHr(typed).problem).toMatch(/whole number from 100 to 240/);
});
