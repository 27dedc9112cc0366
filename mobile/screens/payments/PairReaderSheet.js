import {useEffect, useState} from 'react';

import ReaderProblem from './ReaderProblem';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import BottomSheet from '../../components/overlays/BottomSheet';
import QueryContent from '../../components/QueryContent';
import RowGroup from '../../components/RowGroup';
import {useAdapters} from '../../src/adapters/adaptersContext';
import {useListReadersQuery} from '../../src/api/generated/endpoints';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';

const SCANNING_STATE = (
  <EmptyState icon="bluetooth-audio" title="Looking for readers…" text="Switch on your reader and keep it nearby." />
);

const ReaderScan = ({readers, onPaired, onRetry}) => {
  const {cardReader} = useAdapters();
  const [nearbyReaders, setNearbyReaders] = useState(null);
  const [readerError, setReaderError] = useState(null);
  const [pairReader, isPairing] = useAsyncAction(reader =>
    cardReader.pairReader(reader).then(() => onPaired(reader), setReaderError),
  );

  useEffect(() => {
    const abortController = new AbortController();
    cardReader.scanForReaders(readers, abortController.signal).then(setNearbyReaders, setReaderError);
    return () => abortController.abort();
  }, [cardReader, readers]);

  if (readerError || nearbyReaders?.length === 0) {
    return <ReaderProblem problem={readerError?.problem} onRetry={onRetry} />;
  }
  if (!nearbyReaders) {
    return SCANNING_STATE;
  }
  return (
    <RowGroup>
      {nearbyReaders.map(reader => (
        <ListRow
          key={reader.id}
          icon="contactless-payment"
          title={reader.name}
          subtitle={isPairing ? 'Pairing…' : 'Nearby'}
          isDisabled={isPairing}
          onPress={() => pairReader(reader)}
        />
      ))}
    </RowGroup>
  );
};

/** Scans for the readers of the payment account. No other Bluetooth device is offered. */
const PairReaderSheet = ({onPaired, onClose}) => {
  const readersQuery = useListReadersQuery(undefined, {refetchOnMountOrArgChange: true});
  const [scanCount, setScanCount] = useState(0);

  return (
    <BottomSheet title="Pair a card reader" isOpen onClose={onClose}>
      <QueryContent queries={[readersQuery]} skeleton={SCANNING_STATE}>
        {({items: readers}) =>
          readers.length === 0 ? (
            <EmptyState
              icon="contactless-payment"
              title="No reader on your account"
              text="Connect your payment account and register a reader with your card processor first."
            />
          ) : (
            <ReaderScan
              key={scanCount}
              readers={readers}
              onPaired={onPaired}
              onRetry={() => setScanCount(scanCount + 1)}
            />
          )
        }
      </QueryContent>
    </BottomSheet>
  );
};

export default PairReaderSheet;
