import {useState} from 'react';

import LinkButton from '../../components/LinkButton';
import RowGroup from '../../components/RowGroup';

const INITIAL_ROW_COUNT = 20;
const BATCH_SIZE = 50;

/** A RowGroup inside a scrolling screen, which renders further `items` on request. `renderRow` sets the key. */
const ExpandableRows = ({items, renderRow}) => {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - visibleCount;
  return (
    <RowGroup>
      {items.slice(0, visibleCount).map(renderRow)}
      {hiddenCount > 0 && (
        <LinkButton label={`Show more (${hiddenCount})`} onPress={() => setVisibleCount(visibleCount + BATCH_SIZE)} />
      )}
    </RowGroup>
  );
};

export default ExpandableRows;
