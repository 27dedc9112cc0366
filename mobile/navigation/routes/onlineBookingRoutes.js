import BlockClientScreen from '../../screens/bookingBlocks/BlockClientScreen';
import BookingBlocksScreen from '../../screens/bookingBlocks/BookingBlocksScreen';
import BookingPageFormScreen from '../../screens/onlineBooking/BookingPageFormScreen';
import BookingPageSettingsScreen from '../../screens/onlineBooking/BookingPageSettingsScreen';
import BookingRulesFormScreen from '../../screens/onlineBooking/BookingRulesFormScreen';
import WaitlistFormScreen from '../../screens/waitlist/WaitlistFormScreen';
import WaitlistScreen from '../../screens/waitlist/WaitlistScreen';

export const ONLINE_BOOKING_ROUTES = [
  {kind: 'detail', name: 'BookingPageSettings', component: BookingPageSettingsScreen, path: 'booking-page'},
  {kind: 'modal', name: 'BookingPageForm', component: BookingPageFormScreen, path: 'booking-page-form'},
  {kind: 'modal', name: 'BookingRulesForm', component: BookingRulesFormScreen, path: 'booking-rules-form'},
  {kind: 'detail', name: 'Waitlist', component: WaitlistScreen, path: 'waitlist'},
  {kind: 'modal', name: 'WaitlistForm', component: WaitlistFormScreen, path: 'waitlist-form/:entryId?'},
  {kind: 'detail', name: 'BookingBlocks', component: BookingBlocksScreen, path: 'blocked-clients'},
  {kind: 'modal', name: 'BlockClient', component: BlockClientScreen, path: 'block-client/:clientId'},
];
