import { i18n } from '../../../i18n';
import { parseInteger } from './fieldSchemas';
import { createGiftSchema, type GiftFormValues } from './giftForm';
import { pickChangedFields } from './pickChangedFields';
import { createStationSchema, type StationFormValues } from './stationForm';

const t = i18n.getFixedT('en', 'operator');

const STATION: StationFormValues = {
  name: 'City Hall',
  address: 'Seoul',
  hours: '',
  lat: '37.5',
  lng: '127',
  metrics: ['weight'],
  active: true,
};

const GIFT: GiftFormValues = {
  name: { ko: '커피', en: 'Coffee' },
  category: 'cafe',
  cost: '1500',
  stock: '',
  stockDirection: 'add',
  active: true,
};

test.each([
  ['7000', 7000],
  [' 7,000 ', 7000],
  ['７０００', 7000],
  ['7,5', null],
  ['7.5', null],
  ['1e3', null],
  ['-1', null],
  ['', null],
])('parseInteger(%j) is %j', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});

test('a station is trimmed and its coordinates become numbers', () => {
  const values = { ...STATION, name: ' City Hall ', lat: '37,5', lng: '-0.25' };

  expect(createStationSchema(t).parse(values)).toMatchObject({
    name: 'City Hall',
    lat: 37.5,
    lng: -0.25,
  });
});

test.each([
  [{ name: '   ' }, 'Please fill this in.'],
  [{ name: 'x'.repeat(101) }, 'Use 100 characters or fewer.'],
  [{ lat: '127' }, 'Enter a number from -90 to 90.'],
  [{ lng: '' }, 'Enter a number from -180 to 180.'],
  [{ metrics: [] }, 'Choose at least one measurement.'],
])('invalid station input %# has its own message', (change, expectedMessage) => {
  const { error } = createStationSchema(t).safeParse({ ...STATION, ...change });

  expect(error?.issues.map(issue => issue.message)).toEqual([expectedMessage]);
});

test('a new gift requires its stock', () => {
  const { error } = createGiftSchema(t, true).safeParse(GIFT);

  expect(error?.issues.map(issue => issue.path)).toEqual([['stock']]);
});

test.each([
  ['add', '', 0],
  ['add', '5', 5],
  ['remove', '5', -5],
])('direction %s with quantity %j changes the stock by %d', (stockDirection, stock, expected) => {
  expect(createGiftSchema(t, false).parse({ ...GIFT, stockDirection, stock }).stock).toBe(expected);
});

test('only changed fields are picked, whatever the key order of an object', () => {
  const original = { name: { en: 'Tea', ko: '차' }, tags: ['a'], cost: 1, active: true };
  const edited = { name: { ko: '차', en: 'Tea' }, tags: ['a', 'b'], cost: 1, active: false };

  expect(pickChangedFields(original, edited)).toEqual({ tags: ['a', 'b'], active: false });
});
