import {Linking} from 'react-native';

import {useSnackbar} from '../../src/hooks/useSnackbar';

const SCHEMES_BY_KIND = {call: 'tel', text: 'sms', email: 'mailto'};

// The local part of an email address can contain characters that would start a URL's query.
const escapeAddress = address => address.replace(/[%?#&]/g, encodeURIComponent);

/** Returns `openContact(kind, address)`, which opens the device's app for `kind`: "call", "text" or "email". */
export const useOpenContact = () => {
  const showSnackbar = useSnackbar();

  return (kind, address) =>
    Linking.openURL(`${SCHEMES_BY_KIND[kind]}:${escapeAddress(address)}`).catch(() =>
      showSnackbar(`This device can’t ${kind} ${address}.`),
    );
};
