import {groupDigits} from './text';

// Amounts are integers in the currency's minor unit. `business` supplies currencySymbol and currencyPrecision.

/** 9500 gives "95.00", for a text input. */
export const formatAmountInput = (amountCents, {currencyPrecision}) =>
  (amountCents / 10 ** currencyPrecision).toFixed(currencyPrecision);

/** "$1,512.00", or "−$19.00" */
export const formatAmount = (amountCents, business) => {
  const [integerDigits, fractionDigits] = formatAmountInput(Math.abs(amountCents), business).split('.');
  const sign = amountCents < 0 ? '−' : '';
  const symbol = business.currencySymbol.replace(/[A-Za-z]$/, '$&\u00A0');
  return `${sign}${symbol}${groupDigits(integerDigits)}${fractionDigits ? `.${fractionDigits}` : ''}`;
};

/** Like formatAmount, without a zero fraction: "$95". */
export const formatCompactAmount = (amountCents, business) => formatAmount(amountCents, business).replace(/\.0+$/, '');

/** Returns the amount in `text`, or NaN. A comma is a decimal separator, as on the keypads of many regions. */
export const parseAmount = (text, {currencyPrecision}) => {
  const [, integerDigits, fractionDigits = ''] = text.trim().match(/^(\d*)(?:[.,](\d*))?$/) ?? [];
  if (!(integerDigits || fractionDigits) || fractionDigits.length > currencyPrecision) {
    return NaN;
  }
  return Number(integerDigits + fractionDigits.padEnd(currencyPrecision, '0'));
};
