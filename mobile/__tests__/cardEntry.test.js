import {formatCardNumber, formatExpiry} from '../screens/checkout/cardEntry';

test.each([
  ['4242', '4242'],
  ['42424', '4242 4'],
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
])('formats the card number %s as %s', (text, expectedText) => {
  expect(formatCardNumber(text)).toBe(expectedText);
});

test.each([
  ['1', '1'],
  ['12/', '12'],
  ['1235', '12/35'],
  ['430', '04/30'],
  ['1/30', '01/30'],
  ['04/2030', '04/30'],
])('formats the expiry %s as %s', (text, expectedText) => {
  expect(formatExpiry(text)).toBe(expectedText);
});
