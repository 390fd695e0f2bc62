import { createSearchIndex, searchStations } from './search';

const index = createSearchIndex([
  { name: 'City Hall Station', address: '110 Sejong-daero, Seoul' },
  { name: '한빛 도서관', address: '부산 연제구 중앙대로 12' },
  { name: `100% Fit_Zone "Joe's"`, address: 'Daegu' },
]);

test.each([
  ['letter case', 'CITY hall', 'City Hall Station'],
  ['missing spaces', '한빛도서관', '한빛 도서관'],
  ['extra spaces', ' 한 빛  도서 관 ', '한빛 도서관'],
  ['decomposed Hangul', '한빛'.normalize('NFD'), '한빛 도서관'],
  ['full-width letters', 'ｃｉｔｙ', 'City Hall Station'],
  ['the order of words across address and name', 'seoul hall', 'City Hall Station'],
])('search ignores %s', (_, query, expectedName) => {
  expect(searchStations(index, query).map(station => station.name)).toEqual([expectedName]);
});

test.each(['%', '_', '"', "'"])('%s is plain text', query => {
  expect(searchStations(index, query).map(station => station.address)).toEqual(['Daegu']);
});

test('a regular expression is plain text', () => {
  expect(searchStations(index, '.*')).toEqual([]);
});

test('a blank query matches every station', () => {
  expect(searchStations(index, '  ')).toHaveLength(3);
});
