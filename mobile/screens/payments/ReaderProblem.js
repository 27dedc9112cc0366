import EmptyState from '../../components/EmptyState';
import PrimaryButton from '../../components/PrimaryButton';
import {useAdapters} from '../../src/adapters/adaptersContext';

const GUIDANCE_BY_PROBLEM = {
  permission_denied: {
    icon: 'bluetooth-settings',
    title: 'Allow Bluetooth',
    text: 'Effleur needs Bluetooth to reach your card reader. Allow it in Settings, where Android calls it Nearby devices or Location.',
    needsSettings: true,
  },
  bluetooth_off: {
    icon: 'bluetooth-off',
    title: 'Bluetooth is off',
    text: 'Turn on Bluetooth in Settings, then try again.',
    needsSettings: true,
  },
  location_off: {
    icon: 'map-marker-off-outline',
    title: 'Location is off',
    text: 'This phone finds Bluetooth devices only while Location is on. Effleur doesn’t use your location.',
    needsSettings: true,
  },
  bluetooth_unsupported: {
    icon: 'bluetooth-off',
    title: 'No Bluetooth on this device',
    text: 'You can still type in the card details.',
  },
  reader_unreachable: {
    icon: 'contactless-payment',
    title: 'We can’t reach the reader',
    text: 'Check that it’s switched on, charged and close to this phone.',
  },
};

/** Guidance for the `problem` of a card reader error. */
const ReaderProblem = ({problem = 'reader_unreachable', onRetry}) => {
  const {cardReader} = useAdapters();
  const {needsSettings, ...guidance} = GUIDANCE_BY_PROBLEM[problem];

  return (
    <EmptyState tone="warning" {...guidance}>
      {needsSettings && <PrimaryButton label="Open Settings" onPress={() => cardReader.openSettings(problem)} />}
      <PrimaryButton label="Try again" isTonal onPress={onRetry} />
    </EmptyState>
  );
};

export default ReaderProblem;
