import {formatPhone, joinDetails} from '../../src/utils/text';

/** "(503) 555-0142 · elena@example.com" */
export const formatContactDetails = ({phone, email}, countryCode) =>
  joinDetails(phone && formatPhone(phone, countryCode), email);
