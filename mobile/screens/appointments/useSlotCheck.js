import {useLiveQueryArguments} from './useLiveQueryArguments';
import {useCheckSlotQuery} from '../../src/api/generated/endpoints';
import {useSession} from '../../src/hooks/useSession';
import {useIsOnline} from '../../src/offline/useIsOnline';
import {useOfflineConflicts} from '../../src/offline/useOfflineConflicts';
import {formatNearbyTime} from '../../src/utils/dateFormats';

/**
 * Checks `slot` (`{appointmentId, memberId, serviceId, startsAt, durationMin, bufferMin}`, or null) before a save.
 * The result's `resolution` is a button that calls `onChangeStart` with the nearest free time.
 */
export const useSlotCheck = (slot, onChangeStart) => {
  const {timeZone} = useSession().business;
  const offlineConflicts = useOfflineConflicts(useIsOnline() ? null : slot);
  const {currentData} = useCheckSlotQuery(...useLiveQueryArguments(slot));
  const {conflicts, nearestFreeStart, colleagueOpening} = currentData ?? {conflicts: offlineConflicts ?? []};

  const resolution = nearestFreeStart && {
    label: `Use ${formatNearbyTime(nearestFreeStart, slot.startsAt, timeZone)}`,
    onPress: () => onChangeStart(nearestFreeStart),
  };
  return {conflicts, colleagueOpening, resolution};
};
