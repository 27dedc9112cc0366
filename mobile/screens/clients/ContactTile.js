import {Linking} from 'react-native';

import ActionTile from '../../components/ActionTile';
import {useSnackbar} from '../../src/hooks/useSnackbar';

const CONTACT_KINDS = {
  call: {icon: 'phone-outline', label: 'Call', scheme: 'tel', fieldName: 'phone'},
  text: {icon: 'message-outline', label: 'Text', scheme: 'sms', fieldName: 'phone'},
  email: {icon: 'email-outline', label: 'Email', scheme: 'mailto', fieldName: 'email'},
};

// The local part of an email address can contain characters that would start a URL's query.
const escapeAddress = address => address.replace(/[%?#&]/g, encodeURIComponent);

/** Opens the device's app for `kind`: "call", "text" or "email". It is disabled when `client` lacks that contact. */
const ContactTile = ({kind, client}) => {
  const showSnackbar = useSnackbar();
  const {icon, label, scheme, fieldName} = CONTACT_KINDS[kind];
  const address = client?.[fieldName];

  const openContactApp = () =>
    Linking.openURL(`${scheme}:${escapeAddress(address)}`).catch(() =>
      showSnackbar(`This device can’t ${kind} ${address}.`),
    );

  return <ActionTile icon={icon} label={label} isDisabled={!address} onPress={openContactApp} />;
};

export default ContactTile;
