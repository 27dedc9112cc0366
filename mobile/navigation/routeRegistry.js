import {ACCOUNT_ROUTES} from './routes/accountRoutes';
import {APPOINTMENT_ROUTES} from './routes/appointmentRoutes';
import {CALENDAR_ROUTES} from './routes/calendarRoutes';
import {CLIENT_ROUTES} from './routes/clientRoutes';
import {MESSAGING_ROUTES} from './routes/messagingRoutes';
import {NOTE_ROUTES} from './routes/noteRoutes';
import {ONLINE_BOOKING_ROUTES} from './routes/onlineBookingRoutes';
import {PAYMENT_ROUTES} from './routes/paymentRoutes';
import {PRACTICE_ROUTES} from './routes/practiceRoutes';
import {STAFF_ROUTES} from './routes/staffRoutes';
import {SYNC_ROUTES} from './routes/syncRoutes';

/**
 * @typedef {object} RouteDefinition
 * @property {'tab' | 'detail' | 'modal' | 'signedOut' | 'anySession'} kind A "detail" screen is in every tab's stack.
 * @property {string} name
 * @property {import('react').ComponentType} component
 * @property {string} path The deep link pattern. Parameters are ids and dates, never records.
 * @property {boolean} [isFullWidth] The detail screen has two columns, so a split view hides its first pane for it.
 * @property {string} [icon] A tab's filled icon, which has an "-outline" variant.
 * @property {import('react').ComponentType} [Badge] Rendered over a tab's icon.
 */

/** @type {RouteDefinition[]} Tabs appear in this order. */
const ROUTES = [
  ...CALENDAR_ROUTES,
  ...CLIENT_ROUTES,
  ...NOTE_ROUTES,
  ...PAYMENT_ROUTES,
  ...PRACTICE_ROUTES,
  ...ACCOUNT_ROUTES,
  ...APPOINTMENT_ROUTES,
  ...MESSAGING_ROUTES,
  ...ONLINE_BOOKING_ROUTES,
  ...STAFF_ROUTES,
  ...SYNC_ROUTES,
];

export const listRoutes = kind => ROUTES.filter(route => route.kind === kind);

/** Returns the name of the tab whose stack starts with `tabRoute`. */
export const getTabName = tabRoute => `${tabRoute.name}Tab`;
