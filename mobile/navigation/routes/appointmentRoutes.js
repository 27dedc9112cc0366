import AppointmentDetailScreen from '../../screens/appointments/detail/AppointmentDetailScreen';
import FindTimeScreen from '../../screens/appointments/findTime/FindTimeScreen';
import AppointmentFormScreen from '../../screens/appointments/form/AppointmentFormScreen';

export const APPOINTMENT_ROUTES = [
  {kind: 'detail', name: 'AppointmentDetail', component: AppointmentDetailScreen, path: 'appointments/:appointmentId'},
  {kind: 'modal', name: 'AppointmentForm', component: AppointmentFormScreen, path: 'appointment-form/:appointmentId?'},
  {kind: 'modal', name: 'FindTime', component: FindTimeScreen, path: 'find-time'},
];
