import {countries} from 'countries-list';
import {isSupportedCountry} from 'libphonenumber-js';
import moment from 'moment-timezone';

import {compareCodeUnits, foldText} from './text';

const DEFAULT_COUNTRY_CODE = 'US';

const getCountryCurrency = countryCode => countries[countryCode].currency[0];

const compareLabels = (left, right) => compareCodeUnits(foldText(left.label), foldText(right.label));

const COUNTRY_CODES = Object.keys(countries).filter(countryCode => isSupportedCountry(countryCode));

export const listCountryOptions = () =>
  COUNTRY_CODES.map(countryCode => ({value: countryCode, label: countries[countryCode].name})).sort(compareLabels);

export const listCurrencyOptions = () =>
  [...new Set(COUNTRY_CODES.flatMap(countryCode => countries[countryCode].currency))]
    .map(currency => ({value: currency, label: currency}))
    .sort(compareLabels);

/** Lists the zones of `countryCode` first. */
export const listTimeZoneOptions = countryCode =>
  [...new Set([...(moment.tz.zonesForCountry(countryCode) ?? []), ...moment.tz.names()])].map(timeZone => ({
    value: timeZone,
    label: timeZone.replaceAll('_', ' ').replaceAll('/', ' / '),
  }));

/** Completes the device's region to the regional settings of a new business. */
export const suggestRegion = ({timeZone, countryCode}) => {
  const knownCountryCode = COUNTRY_CODES.includes(countryCode) ? countryCode : DEFAULT_COUNTRY_CODE;
  return {timeZone, countryCode: knownCountryCode, currency: getCountryCurrency(knownCountryCode)};
};
