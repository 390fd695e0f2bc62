import { parseArguments } from './parseArguments';

test('defaults to a blood pressure of 150/95', () => {
  expect(parseArguments(['12345678'])).toEqual({
    memberCode: '12345678',
    values: { systolic: 150, diastolic: 95 },
  });
});

test('combines a named reading with single values', () => {
  expect(parseArguments(['12345678', 'urgent', 'weight=70.5']).values).toEqual({
    systolic: 185,
    diastolic: 122,
    weight: 70.5,
  });
});

test.each(['pulse=70', 'weight=', 'weight=heavy'])('rejects the argument %s', argument => {
  expect(() => parseArguments(['12345678', argument])).toThrow(`argument "${argument}"`);
});

test('prints the usage without a member code', () => {
  expect(() => parseArguments([])).toThrow('usage: npm run station -- MEMBER_CODE');
});
