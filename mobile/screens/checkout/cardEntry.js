import axios from 'axios';

import {convertAxiosError} from '../../src/api/apiErrors';
import {REQUEST_TIMEOUT_MS} from '../../src/api/httpClient';

const MAX_CARD_DIGIT_COUNT = 19;
const CENTURY_START_YEAR = 2000;

export const EXPIRY_PATTERN = /^(0[1-9]|1[0-2])\/\d\d$/;

const extractDigits = text => text.replace(/\D/g, '');

/** "42424242" gives "4242 4242". */
export const formatCardNumber = text =>
  extractDigits(text)
    .slice(0, MAX_CARD_DIGIT_COUNT)
    .replace(/\d{4}(?=\d)/g, '$& ');

/** "430", "0430" and the "04/2030" of autofill all give "04/30". */
export const formatExpiry = text =>
  extractDigits(text.replace(/^(?=[2-9]|1\/)/, '0'))
    .replace(/^(\d\d)20(\d\d)$/, '$1$2')
    .slice(0, 4)
    .replace(/^\d\d(?=\d)/, '$&/');

/** Exchanges card details for a token. It bypasses the app's HTTP client, so the gateway gets no session token. */
export const tokenizeCard = async ({number, expiry, cvc}, tokenizationUrl, serverUrl) => {
  const [expiryMonth, shortYear] = expiry.split('/').map(Number);
  const card = {number: extractDigits(number), expiryMonth, expiryYear: CENTURY_START_YEAR + shortYear, cvc};
  try {
    const response = await axios.post(tokenizationUrl, card, {baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS});
    return response.data.cardToken;
  } catch (axiosError) {
    const error = convertAxiosError(axiosError);
    const expiryText = error.fieldErrors?.expiryMonth ?? error.fieldErrors?.expiryYear;
    throw expiryText ? {...error, fieldErrors: {...error.fieldErrors, expiry: expiryText}} : error;
  }
};
