import {useMemo} from 'react';

import {listCalendarMembers} from './schedules/daySchedules';
import {useListAvailabilityQuery} from '../../src/api/generated/endpoints';
import {useMembersQuery, useWeekAppointmentsQuery, useWeekTimeOffQuery} from '../../src/hooks/practiceQueries';
import {useSession} from '../../src/hooks/useSession';
import {getDistinctName} from '../../src/utils/names';

const addShortName = (member, index, members) => ({...member, shortName: getDistinctName(member.displayName, members)});

/**
 * Loads the week of `localDate`. `week` is null until all `queries` have data. Its `members` is the one with
 * `selectedMemberId`, or all of `selectableMembers` when none has that id.
 */
export const useCalendarWeek = (localDate, selectedMemberId) => {
  const {timeZone} = useSession().business;
  const queries = [
    useMembersQuery(),
    useWeekAppointmentsQuery(localDate),
    useWeekTimeOffQuery(localDate),
    useListAvailabilityQuery(),
  ];
  const [allMembers, appointments, timeOff, availability] = queries.map(query => query.currentData?.items);

  const namedMembers = useMemo(() => (allMembers ?? []).map(addShortName), [allMembers]);
  const selectableMembers = useMemo(
    () => listCalendarMembers(namedMembers, appointments ?? []),
    [namedMembers, appointments],
  );
  const selectedMember = selectableMembers.find(member => member.id === selectedMemberId);
  const isLoaded = queries.every(query => query.currentData);

  const week = useMemo(() => {
    const members = selectedMember ? [selectedMember] : selectableMembers;
    return isLoaded ? {members, appointments, timeOff, availability, timeZone} : null;
  }, [isLoaded, selectedMember, selectableMembers, appointments, timeOff, availability, timeZone]);

  return {queries, week, selectableMembers, selectedMember};
};
