// backend/dev/demo/logins.py creates these accounts.
export const TEST_PASSWORD = 'effleur-demo';

export const TEST_LOGINS = {
  owner: {label: 'Owner', email: 'maya@example.com'},
  full: {label: 'Full', email: 'daniel@example.com'},
  partial: {label: 'Partial', email: 'priya@example.com'},
};
