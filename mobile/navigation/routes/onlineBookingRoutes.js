import BookingPageFormScreen from '../../screens/onlineBooking/BookingPageFormScreen';
import BookingPageSettingsScreen from '../../screens/onlineBooking/BookingPageSettingsScreen';
import BookingRulesFormScreen from '../../screens/onlineBooking/BookingRulesFormScreen';

export const ONLINE_BOOKING_ROUTES = [
  {kind: 'detail', name: 'BookingPageSettings', component: BookingPageSettingsScreen, path: 'booking-page'},
  {kind: 'modal', name: 'BookingPageForm', component: BookingPageFormScreen, path: 'booking-page-form'},
  {kind: 'modal', name: 'BookingRulesForm', component: BookingRulesFormScreen, path: 'booking-rules-form'},
];
