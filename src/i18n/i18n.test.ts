import { describeError } from './describeError';
import { en } from './en';
import { i18n } from './index';
import { ko } from './ko';

function flattenMessages(messages: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listVariables(text: string): string[] {
  return Array.from(text.matchAll(/{{\s*(\w+)/g), match => String(match[1]));
}

const englishMessages = new Map(flattenMessages(en).filter(([key]) => !key.endsWith('_one')));
const koreanMessages = new Map(flattenMessages(ko));

test('Korean and English have the same keys', () => {
  expect([...koreanMessages.keys()].sort()).toEqual([...englishMessages.keys()].sort());
});

test('a Korean message uses only the variables of its English message', () => {
  const invalidMessages = [...koreanMessages].filter(([key, text]) => {
    const englishVariables = listVariables(englishMessages.get(key) ?? '');
    return listVariables(text).some(variable => !englishVariables.includes(variable));
  });
  expect(invalidMessages).toEqual([]);
});

test('a count of 1 selects the singular in English and the only form in Korean', () => {
  expect(i18n.t('time.daysAgo', { count: 1, lng: 'en' })).toBe('1 day ago');
  expect(i18n.t('time.daysAgo', { count: 1, lng: 'ko' })).toBe('1일 전');
});

test('describeError translates a known code', () => {
  expect(describeError({ code: 'gift_out_of_stock' })).toEqual({
    code: 'gift_out_of_stock',
    message: 'This gift is sold out.',
  });
});

test('describeError keeps an unknown code and uses the general sentence', () => {
  expect(describeError({ code: 'future_code' })).toEqual({
    code: 'future_code',
    message: 'Something went wrong. Please try again.',
  });
});

test('describeError reports an error without a code as internal_error', () => {
  expect(describeError(new TypeError('value is undefined')).code).toBe('internal_error');
});
