import AvailabilityScreen from '../../screens/availability/AvailabilityScreen';
import TimeOffFormScreen from '../../screens/availability/TimeOffFormScreen';
import WorkHoursFormScreen from '../../screens/availability/WorkHoursFormScreen';
import CalendarScreen from '../../screens/calendar/CalendarScreen';
import ReassignmentScreen from '../../screens/reassignment/ReassignmentScreen';

export const CALENDAR_ROUTES = [
  {kind: 'tab', name: 'Calendar', component: CalendarScreen, path: 'calendar', icon: 'calendar-blank'},
  {kind: 'detail', name: 'Availability', component: AvailabilityScreen, path: 'availability/:memberId?'},
  {kind: 'modal', name: 'WorkHoursForm', component: WorkHoursFormScreen, path: 'work-hours-form/:memberId?'},
  {kind: 'modal', name: 'TimeOffForm', component: TimeOffFormScreen, path: 'time-off-form/:timeOffId?'},
  {kind: 'modal', name: 'Reassignment', component: ReassignmentScreen, path: 'reassignment/:memberId?'},
];
