import { formatPrice } from './format-price';

test.each([
  [499, 'USD', 'en-US', '$4.99'],
  [490, 'EUR', 'de-DE', '4,90\u00A0€'],
  [9900, 'MXN', 'es-MX', '$99'],
  [600, 'JPY', 'en-US', '¥600'],
  [1500, 'KWD', 'en-US', 'KWD\u00A01.500'],
  [59900, 'RSD', 'en-US', 'RSD\u00A0599'],
])('%i minor units of %s read in %s as %s', (amount, currency, languageTag, expected) => {
  expect(formatPrice({ amount, currency }, languageTag)).toBe(expected);
});
