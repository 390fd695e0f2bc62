import { joinHangulSyllables } from './joinHangulSyllables';

test.each([
  ['joins syllables and keeps spaces breakable', '걸음 수를', '걸\u2060음 수\u2060를'],
  ['joins a number to its counter', '10분', '10\u2060분'],
  ['joins a Latin word to its particle', 'BMI는', 'BMI\u2060는'],
  ['leaves English unchanged', 'Body age 40', 'Body age 40'],
])('%s', (_name, text, expected) => {
  expect(joinHangulSyllables(text)).toBe(expected);
});
