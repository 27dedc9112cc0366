import AppointmentDetail from './AppointmentDetail';
import AppointmentSkeleton from './AppointmentSkeleton';
import {useAppointmentQuery} from './useAppointmentQuery';
import QueryScreen from '../../../components/QueryScreen';

const AppointmentDetailScreen = ({route}) => {
  const appointmentQuery = useAppointmentQuery(route.params.appointmentId);
  return (
    <QueryScreen title="Appointment" queries={[appointmentQuery]} skeleton={<AppointmentSkeleton />}>
      {appointment => (
        <AppointmentDetail key={appointment.id} appointment={appointment} onRefresh={appointmentQuery.refetch} />
      )}
    </QueryScreen>
  );
};

export default AppointmentDetailScreen;
