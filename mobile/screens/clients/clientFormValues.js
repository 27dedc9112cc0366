import {formatPhone} from '../../src/utils/text';

const NEW_CLIENT_VALUES = {
  firstName: '',
  lastName: '',
  phone: '',
  email: '',
  medicalAlerts: '',
  notes: '',
  emailOptIn: true,
  smsOptIn: false,
  ownerMemberId: null,
  version: 0,
};

const TEXT_FIELD_LABELS = {
  firstName: 'First name',
  lastName: 'Last name',
  phone: 'Phone',
  email: 'Email',
  medicalAlerts: 'Medical alerts',
  notes: 'Notes',
};

export const buildFormValues = (client, countryCode) => ({
  ...Object.fromEntries(Object.entries(NEW_CLIENT_VALUES).map(([name, value]) => [name, client?.[name] ?? value])),
  phone: client?.phone ? formatPhone(client.phone, countryCode) : '',
});

/** Returns `{label, value}` of the other device for each text field that both devices changed differently. */
export const listConflicts = (originalValues, values, latestValues) =>
  Object.entries(TEXT_FIELD_LABELS)
    .filter(([name]) => new Set([originalValues[name], values[name], latestValues[name]]).size === 3)
    .map(([name, label]) => ({label, value: latestValues[name]}));
