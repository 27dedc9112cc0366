import {useMemo} from 'react';
import {useStore} from 'react-redux';

import {api, useGetAppointmentQuery} from '../../../src/api/generated/endpoints';
import {useIsFirstFrame} from '../../../src/hooks/useIsFirstFrame';

const findListedAppointment = (state, appointmentId) =>
  api.util
    .selectCachedArgsForQuery(state, 'listAppointments')
    .flatMap(queryArguments => api.endpoints.listAppointments.select(queryArguments)(state).data?.items ?? [])
    .find(appointment => appointment.id === appointmentId);

/** Like useGetAppointmentQuery. Until the response arrives, its data is the appointment from an already loaded list. */
export const useAppointmentQuery = appointmentId => {
  const store = useStore();
  const listedAppointment = useMemo(
    () => findListedAppointment(store.getState(), appointmentId),
    [store, appointmentId],
  );
  const query = useGetAppointmentQuery({appointmentId}, {skip: useIsFirstFrame() && listedAppointment !== undefined});
  return query.currentData || query.isError ? query : {...query, currentData: listedAppointment};
};
