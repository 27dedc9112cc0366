import Pill from './Pill';
import {APPOINTMENT_STATUSES} from '../src/utils/appointmentStatuses';

const AppointmentStatusPill = ({appointment}) => {
  const {label, tone} = APPOINTMENT_STATUSES[appointment.status];
  return appointment.isPendingSync ? (
    <Pill label="Waiting to sync" tone="warning" />
  ) : (
    <Pill label={label} tone={tone} />
  );
};

export default AppointmentStatusPill;
