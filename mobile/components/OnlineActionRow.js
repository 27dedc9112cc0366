import ListRow from './ListRow';
import {useIsOnline} from '../src/offline/useIsOnline';

/** A ListRow whose action needs the server. Offline it is disabled, and says why. */
const OnlineActionRow = ({subtitle, isDisabled, ...rowProps}) => {
  const isOnline = useIsOnline();
  return (
    <ListRow
      hasChevron={false}
      subtitle={isOnline ? subtitle : 'Needs a connection'}
      isDisabled={isDisabled || !isOnline}
      {...rowProps}
    />
  );
};

export default OnlineActionRow;
