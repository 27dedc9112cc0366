/** How each appointment status is displayed. */
export const APPOINTMENT_STATUSES = {
  booked: {label: 'Booked', tone: 'primary', icon: 'calendar-check-outline'},
  checked_in: {label: 'Checked in', tone: 'info', icon: 'account-check'},
  completed: {label: 'Completed', tone: 'success', icon: 'check-circle'},
  no_show: {label: 'No-show', tone: 'error', icon: 'account-off'},
  cancelled: {label: 'Cancelled', tone: 'neutral', icon: 'cancel'},
};
