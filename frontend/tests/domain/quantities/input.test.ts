import { formatQuantityInput, parseQuantityInput } from '@/domain/quantities/input';
import { normalizeUnit } from '@/domain/quantities/units';

test.each(['1 1/2', '1½', '1 ½', '1.5', '1,5', '1-1/2', ' 1\u00a0 1 / 2 ', '3/2', '１.５'])(
  'parses "%s" as 1.5',
  (text) => {
    expect(parseQuantityInput(text)).toEqual({ isValid: true, quantity: 1.5, quantityMax: null });
  },
);

test.each([
  ['2-3', 2, 3],
  ['2 – 3', 2, 3],
  ['2 to 3', 2, 3],
  ['½-¾', 0.5, 0.75],
  ['1-1 1/2', 1, 1.5],
  ['2-2', 2, null],
  ['0,125', 0.125, null],
  ['  ', null, null],
])('parses "%s" as %s to %s', (text, quantity, quantityMax) => {
  expect(parseQuantityInput(text)).toEqual({ isValid: true, quantity, quantityMax });
});

test.each([
  ['1,500', 'Type 1500 or 1.5.'],
  ['11/2', 'may be missing a space'],
  ['3-2', 'smaller number first'],
  ['1-2-3', 'two numbers'],
  ['1/0', "can't have 0"],
  ['0', 'more than 0'],
  ['2000000', 'too large'],
  ['-1', 'Type a number'],
  ['some', 'Type a number'],
])('rejects "%s" with a message that contains "%s"', (text, cause) => {
  expect(parseQuantityInput(text)).toEqual({ isValid: false, message: expect.stringContaining(cause) });
});

test('parses the range that it formats', () => {
  expect(parseQuantityInput(formatQuantityInput(1.5, 2.75))).toMatchObject({ quantity: 1.5, quantityMax: 2.75 });
});

test.each([
  ['T.', 'tbsp'],
  ['t', 'tsp'],
  ['Tablespoons', 'tbsp'],
  ['fl. oz.', 'fl oz'],
  ['lbs', 'lb'],
  ['loaves', 'loaf'],
  [' ladle ', 'ladle'],
  [' ', null],
])('normalizes the unit "%s" to %s', (text, expected) => {
  expect(normalizeUnit(text)).toBe(expected);
});
