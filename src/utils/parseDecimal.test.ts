import { parseDecimal } from './parseDecimal';

test.each(['172.5', '172,5', ' 172.5 ', '１７２.５', '１７２．５'])('parses %j as 172.5', text => {
  expect(parseDecimal(text)).toBe(172.5);
});

test.each(['', ' ', '.', 'abc', '17 2', '1.2.3', '1,2,3', '-5', '1e3', '0x10', '172cm'])(
  'returns null for %j',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);
