import { joinKoreanPhrases } from './joinKoreanPhrases';

test.each([
  ['잠시 후 다시 시도해 주세요.', '잠시\u00a0후 다시 시도해\u00a0주세요.'],
  ['신체 나이를 알 수 있어요.', '신체 나이를 알\u00a0수\u00a0있어요.'],
  ['걸음 수, 심박수', '걸음\u00a0수, 심박수'],
])('joins the dependent words of "%s"', (text, expected) => {
  expect(joinKoreanPhrases(text)).toBe(expected);
});

test('keeps the space before a word that only starts with 수', () => {
  expect(joinKoreanPhrases('지난 수면')).toBe('지난 수면');
});
