import type { Price } from '@/core/purchase-api';

// From ISO 4217. Intl can't be asked: it knows how many decimals are usually written, which is
// none for the Serbian dinar, though a price in dinars is counted in hundredths.
const WITHOUT_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(
  ' ',
);
const WITH_THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** "$4.99", "4,99 €" or "¥600". A whole amount has no decimals. */
export function formatPrice({ amount, currency }: Price, languageTag: string | undefined): string {
  const value = amount / 10 ** decimalsOf(currency);
  const decimals = Number.isInteger(value) ? 0 : decimalsOf(currency);
  return new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  }).format(value);
}

function decimalsOf(currency: string): number {
  if (WITHOUT_DECIMALS.includes(currency)) return 0;
  return WITH_THREE_DECIMALS.includes(currency) ? 3 : 2;
}
