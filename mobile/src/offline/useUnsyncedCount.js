import {useSelector} from 'react-redux';

import {selectUnsyncedCount} from './queueSelectors';

/** The number of records with a change that exists only on this device, waiting or refused. */
export const useUnsyncedCount = () => useSelector(selectUnsyncedCount);
