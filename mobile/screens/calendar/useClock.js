import {useEffect, useMemo, useState} from 'react';
import {AppState} from 'react-native';

import {getCurrentInstant, getLocalDate} from '../../src/utils/dates';

const TICK_INTERVAL_MS = 60_000;

/** Returns `{nowMs, today}`, updated every minute and when the app returns to the foreground. */
export const useClock = timeZone => {
  const [instant, setInstant] = useState(getCurrentInstant);

  useEffect(() => {
    const updateInstant = () => setInstant(getCurrentInstant());
    const intervalId = setInterval(updateInstant, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateInstant);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);

  return useMemo(() => ({nowMs: Date.parse(instant), today: getLocalDate(instant, timeZone)}), [instant, timeZone]);
};
