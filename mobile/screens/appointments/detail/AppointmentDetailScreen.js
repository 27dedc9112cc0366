import AppointmentDetail from './AppointmentDetail';
import AppointmentSkeleton from './AppointmentSkeleton';
import QueryScreen from '../../../components/QueryScreen';
import {useGetAppointmentQuery} from '../../../src/api/generated/endpoints';

const AppointmentDetailScreen = ({route}) => {
  const appointmentQuery = useGetAppointmentQuery({appointmentId: route.params.appointmentId});
  return (
    <QueryScreen title="Appointment" queries={[appointmentQuery]} skeleton={<AppointmentSkeleton />}>
      {appointment => (
        <AppointmentDetail key={appointment.id} appointment={appointment} onRefresh={appointmentQuery.refetch} />
      )}
    </QueryScreen>
  );
};

export default AppointmentDetailScreen;
