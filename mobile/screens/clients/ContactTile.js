import {useOpenContact} from './useOpenContact';
import ActionTile from '../../components/ActionTile';

const CONTACT_KINDS = {
  call: {icon: 'phone-outline', label: 'Call', fieldName: 'phone'},
  text: {icon: 'message-outline', label: 'Text', fieldName: 'phone'},
  email: {icon: 'email-outline', label: 'Email', fieldName: 'email'},
};

/** Opens the device's app for `kind`: "call", "text" or "email". It is disabled when `client` lacks that contact. */
const ContactTile = ({kind, client}) => {
  const openContact = useOpenContact();
  const {icon, label, fieldName} = CONTACT_KINDS[kind];
  const address = client?.[fieldName];

  return <ActionTile icon={icon} label={label} isDisabled={!address} onPress={() => openContact(kind, address)} />;
};

export default ContactTile;
