import {skipToken} from '@reduxjs/toolkit/query';

import {formatNearbyTime} from './appointmentTexts';
import {useCheckSlotQuery} from '../../src/api/generated/endpoints';
import {useSession} from '../../src/hooks/useSession';
import {useIsOnline} from '../../src/offline/useIsOnline';

/**
 * Checks `slot` (`{appointmentId, memberId, serviceId, startsAt, durationMin, bufferMin}`, or null) before a save.
 * The result's `resolution` is a button that calls `onChangeStart` with the nearest free time.
 */
export const useSlotCheck = (slot, onChangeStart) => {
  const {timeZone} = useSession().business;
  const isOnline = useIsOnline();
  const {currentData} = useCheckSlotQuery(slot && isOnline ? slot : skipToken, {refetchOnMountOrArgChange: true});
  const {conflicts, nearestFreeStart, colleagueOpening} = currentData ?? {conflicts: []};

  const resolution = nearestFreeStart && {
    label: `Use ${formatNearbyTime(nearestFreeStart, slot.startsAt, timeZone)}`,
    onPress: () => onChangeStart(nearestFreeStart),
  };
  return {conflicts, colleagueOpening, resolution};
};
