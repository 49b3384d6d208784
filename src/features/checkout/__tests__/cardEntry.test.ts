import {
  detectBrand,
  formatCardNumber,
  formatExpiry,
  getSecurityCodeLength,
  isValidCardNumber,
  isValidExpiry,
} from '../cards/cardEntry';

it.each([
  ['42424', '4242 4'],
  ['4242 ', '4242'],
  [' 4242-4242-4242-4242\n', '4242 4242 4242 4242'],
  ['４２４２４２', '4242 42'],
  ['378282246310005', '3782 822463 10005'],
])('formats the number %j as %j', (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected);
});

it.each([
  ['4242', 'visa'],
  ['2223 00', 'mastercard'],
  ['3782', 'amex'],
  ['9999', undefined],
])('detects the brand of %s as %s', (number, expected) => {
  expect(detectBrand(number)).toBe(expected);
});

it.each([
  ['4242 4242 4242 4242', true],
  ['4242 4242 4242 4241', false],
  ['4242 4242 4242', false],
])('validates the number %s as %s', (number, expected) => {
  expect(isValidCardNumber(number)).toBe(expected);
});

it('needs a four-digit security code only for Amex', () => {
  expect(['3782', '4242'].map(getSecurityCodeLength)).toEqual([4, 3]);
});

it.each([
  ['1', '1'],
  ['8', '08'],
  ['082', '08/2'],
  ['08/', '08'],
  ['1/29', '01/29'],
  ['08 / 2029', '08/29'],
  ['2029-08', '08/29'],
])('formats the expiry %j as %j', (text, expected) => {
  expect(formatExpiry(text)).toBe(expected);
});

it.each([
  ['03/27', true],
  ['02/27', false],
  ['13/29', false],
  ['08/2', false],
])('in March 2027, validates the expiry %s as %s', (expiry, expected) => {
  expect(isValidExpiry(expiry)).toBe(expected);
});
