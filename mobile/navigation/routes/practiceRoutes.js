import PracticeScreen from '../../screens/practice/PracticeScreen';
import ServiceFormScreen from '../../screens/services/ServiceFormScreen';
import ServicesScreen from '../../screens/services/ServicesScreen';

export const PRACTICE_ROUTES = [
  {kind: 'tab', name: 'Practice', component: PracticeScreen, path: 'practice', icon: 'storefront'},
  {kind: 'detail', name: 'Services', component: ServicesScreen, path: 'services'},
  {kind: 'modal', name: 'ServiceForm', component: ServiceFormScreen, path: 'service-form/:serviceId?'},
];
