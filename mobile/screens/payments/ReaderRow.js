import PairReaderSheet from './PairReaderSheet';
import {usePairedReader} from './usePairedReader';
import LinkButton from '../../components/LinkButton';
import ListRow from '../../components/ListRow';
import {useAdapters} from '../../src/adapters/adaptersContext';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSnackbar} from '../../src/hooks/useSnackbar';

const READER_ICON = 'contactless-payment';
const SEPARATE_DEVICE_TEXT = 'Swiping a card needs a separate reader device.';

/** This device's card reader, with the action to pair or forget it. */
const ReaderRow = () => {
  const {cardReader} = useAdapters();
  const showSnackbar = useSnackbar();
  const pairingSheet = useDisclosure();
  const [pairedReader, setPairedReader] = usePairedReader();

  const rememberReader = reader => {
    pairingSheet.close();
    setPairedReader(reader);
  };
  const forgetReader = () => {
    setPairedReader(null);
    showSnackbar(`${pairedReader.name} forgotten`, {label: 'Undo', onPress: () => setPairedReader(pairedReader)});
  };

  if (!cardReader.isSupported) {
    return (
      <ListRow icon={READER_ICON} tone="neutral" title="Pairing needs the phone app" subtitle={SEPARATE_DEVICE_TEXT} />
    );
  }
  if (pairedReader) {
    return (
      <ListRow
        icon={READER_ICON}
        tone="success"
        title={pairedReader.name}
        subtitle="Paired with this device"
        trailing={<LinkButton label="Forget" aria-label="Forget reader" onPress={forgetReader} />}
      />
    );
  }
  return (
    <>
      <ListRow
        icon={READER_ICON}
        tone="neutral"
        title="No reader paired"
        subtitle={SEPARATE_DEVICE_TEXT}
        trailing={<LinkButton label="Pair" aria-label="Pair a reader" onPress={pairingSheet.open} />}
      />
      {pairingSheet.isOpen && <PairReaderSheet onPaired={rememberReader} onClose={pairingSheet.close} />}
    </>
  );
};

export default ReaderRow;
