import {useState} from 'react';

import {
  useCreateSeriesMutation,
  usePreviewFollowingVisitsQuery,
  usePreviewSeriesQuery,
  useUpdateFollowingVisitsMutation,
} from '../../../src/api/generated/endpoints';
import {useRecordId} from '../../../src/hooks/useRecordId';
import {useSnackbar} from '../../../src/hooks/useSnackbar';
import {formatCount} from '../../../src/utils/text';
import {useLiveQueryArguments} from '../useLiveQueryArguments';

/** Returns `[adjustments, adjustVisits]`. Adjustments refer to dates, so a new `patternKey` discards them. */
const useAdjustments = patternKey => {
  const [storedState, setStoredState] = useState(null);
  const adjustments = storedState?.patternKey === patternKey ? storedState.adjustments : [];

  // `startsAt` is an instant to move the visits, null to skip them, or undefined to restore them.
  const adjustVisits = (visits, startsAt) => {
    const indexes = visits.map(visit => visit.seriesIndex);
    const otherAdjustments = adjustments.filter(({seriesIndex}) => !indexes.includes(seriesIndex));
    const newAdjustments = startsAt === undefined ? [] : indexes.map(seriesIndex => ({seriesIndex, startsAt}));
    setStoredState({patternKey, adjustments: [...otherAdjustments, ...newAdjustments]});
  };
  return [adjustments, adjustVisits];
};

const markAdjustment = (visit, adjustments) => {
  const startsAt = adjustments.find(({seriesIndex}) => seriesIndex === visit.seriesIndex)?.startsAt;
  return {...visit, isSkipped: startsAt === null, isMoved: Boolean(startsAt)};
};

/**
 * Previews and saves a new series, or a change of `appointment` and its following visits. Returns null while the form's
 * `values` concern a single visit. `slotFields` is null while they are incomplete.
 */
export const useSeriesPlan = (values, slotFields, appointment) => {
  const {intervalWeeks, visitCount, includesFollowing} = values;
  const showSnackbar = useSnackbar();
  const seriesId = useRecordId();
  const [createSeries] = useCreateSeriesMutation();
  const [updateFollowingVisits] = useUpdateFollowingVisitsMutation();
  const [adjustments, adjustVisits] = useAdjustments([values.startsAt, values.memberId, intervalWeeks].join());

  const preview = slotFields && {...slotFields, adjustments: JSON.stringify(adjustments)};
  const seriesQuery = usePreviewSeriesQuery(
    ...useLiveQueryArguments(preview && intervalWeeks && {...preview, seriesId, intervalWeeks, visitCount}),
  );
  const followingQuery = usePreviewFollowingVisitsQuery(
    ...useLiveQueryArguments(preview && includesFollowing && {...preview, appointmentId: appointment.id}),
  );
  if (!intervalWeeks && !includesFollowing) {
    return null;
  }

  const previewQuery = appointment ? followingQuery : seriesQuery;
  // `data` keeps the previous visits on screen while an adjustment is checked.
  const visits = previewQuery.isSuccess ? previewQuery.data.items.map(visit => markAdjustment(visit, adjustments)) : [];
  const includedVisits = visits.filter(visit => !visit.isSkipped);

  const saveVisits = async upsert => {
    const body = {...upsert, adjustments};
    const request = appointment
      ? updateFollowingVisits({appointmentId: appointment.id, followingVisitsUpdate: body})
      : createSeries({seriesId, seriesCreate: {...body, intervalWeeks, visitCount}});
    await request.unwrap();
    const visitsText = includedVisits.length > 0 ? formatCount(includedVisits.length, 'appointment') : 'Appointments';
    showSnackbar(`${visitsText} ${appointment ? 'updated' : 'booked'}`);
  };

  return {
    previewQuery,
    visits,
    includedVisitCount: includedVisits.length,
    conflictingVisits: includedVisits.filter(visit => visit.conflicts.length > 0),
    adjustVisits,
    saveVisits,
  };
};
