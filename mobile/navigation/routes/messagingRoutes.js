import ActivityScreen from '../../screens/messaging/ActivityScreen';
import ReminderSettingsScreen from '../../screens/messaging/ReminderSettingsScreen';
import SupportScreen from '../../screens/support/SupportScreen';

export const MESSAGING_ROUTES = [
  {kind: 'detail', name: 'Activity', component: ActivityScreen, path: 'activity'},
  {kind: 'detail', name: 'Support', component: SupportScreen, path: 'support'},
  {kind: 'modal', name: 'ReminderSettings', component: ReminderSettingsScreen, path: 'reminder-settings'},
];
