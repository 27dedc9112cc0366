import {skipToken} from '@reduxjs/toolkit/query';

import AppointmentForm from './AppointmentForm';
import {useGetAppointmentQuery, useGetClientQuery} from '../../../src/api/generated/endpoints';
import BookingQueryScreen from '../BookingQueryScreen';

/** The optional parameters `clientId`, `serviceId`, `memberId`, `startsAt` and `date` prefill the form. */
const AppointmentFormScreen = ({route}) => {
  const {appointmentId, ...prefill} = route.params ?? {};
  const title = appointmentId ? 'Edit appointment' : 'New appointment';
  const appointmentQuery = useGetAppointmentQuery(appointmentId ? {appointmentId} : skipToken);
  const clientQuery = useGetClientQuery(prefill.clientId ? {clientId: prefill.clientId} : skipToken);
  const queries = [appointmentId && appointmentQuery, prefill.clientId && clientQuery].filter(Boolean);

  return (
    <BookingQueryScreen title={title} queries={queries} appointment={appointmentQuery.currentData}>
      {catalog => (
        <AppointmentForm
          title={title}
          catalog={catalog}
          prefill={{...prefill, client: clientQuery.currentData}}
          appointmentQuery={appointmentQuery}
        />
      )}
    </BookingQueryScreen>
  );
};

export default AppointmentFormScreen;
