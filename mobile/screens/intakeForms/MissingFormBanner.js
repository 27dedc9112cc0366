import SendFormSheet from './SendFormSheet';
import Banner from '../../components/Banner';
import {useDisclosure} from '../../src/hooks/useDisclosure';

const OPEN_STATUSES = ['booked', 'checked_in'];

/** Offers to send the form when the `client` of an open `appointment` has submitted none. */
const MissingFormBanner = ({appointment, client}) => {
  const sheet = useDisclosure();

  if (client.intakeSubmittedAt || client.deletedAt || !OPEN_STATUSES.includes(appointment.status)) {
    return null;
  }
  return (
    <>
      <Banner
        tone="info"
        icon="clipboard-text-outline"
        title="No health form yet."
        text="Send it now."
        onPress={sheet.open}
      />
      <SendFormSheet client={client} appointmentId={appointment.id} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
};

export default MissingFormBanner;
