import InitialsAvatar from '../../../components/InitialsAvatar';
import ListRow from '../../../components/ListRow';
import {useDisclosure} from '../../../src/hooks/useDisclosure';
import {useSession} from '../../../src/hooks/useSession';
import {formatShortDate} from '../../../src/utils/dateFormats';
import ClientPickerSheet from '../../clients/ClientPickerSheet';

const formatLastVisit = ({lastVisitAt}, timeZone) =>
  lastVisitAt ? `Last visit ${formatShortDate(lastVisitAt, timeZone)}` : 'First visit';

/** `client` is undefined until one is chosen, also when `clientName` is known from the edited appointment. */
const ClientRow = ({client, clientName, isReadOnly, onSelect}) => {
  const {timeZone} = useSession().business;
  const picker = useDisclosure();

  return (
    <>
      <ListRow
        icon={clientName ? undefined : 'account-search-outline'}
        leading={clientName && <InitialsAvatar name={clientName} />}
        title={clientName ?? 'Choose a client'}
        subtitle={client && formatLastVisit(client, timeZone)}
        onPress={isReadOnly ? undefined : picker.open}
      />
      <ClientPickerSheet isOpen={picker.isOpen} onClose={picker.close} onSelect={onSelect} />
    </>
  );
};

export default ClientRow;
