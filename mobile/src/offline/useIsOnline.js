import {useSelector} from 'react-redux';

import {selectIsOnline} from './connectionSlice';

/** False when the device has no network, and when the server does not answer over it. */
export const useIsOnline = () => useSelector(selectIsOnline);
