import CheckoutScreen from '../../screens/checkout/CheckoutScreen';
import PaymentDetailScreen from '../../screens/payments/PaymentDetailScreen';
import PaymentReportScreen from '../../screens/payments/PaymentReportScreen';
import PaymentSettingsScreen from '../../screens/payments/PaymentSettingsScreen';
import PaymentsScreen from '../../screens/payments/PaymentsScreen';

export const PAYMENT_ROUTES = [
  {kind: 'tab', name: 'Payments', component: PaymentsScreen, path: 'payments', icon: 'credit-card'},
  {kind: 'detail', name: 'PaymentDetail', component: PaymentDetailScreen, path: 'payment/:paymentId'},
  {kind: 'detail', name: 'PaymentReport', component: PaymentReportScreen, path: 'report/:period/:date'},
  {kind: 'detail', name: 'PaymentSettings', component: PaymentSettingsScreen, path: 'payment-settings'},
  {kind: 'modal', name: 'Checkout', component: CheckoutScreen, path: 'checkout/:appointmentId'},
];
