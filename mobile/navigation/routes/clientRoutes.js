import ClientsScreen from '../../screens/clients/ClientsScreen';

export const CLIENT_ROUTES = [
  {kind: 'tab', name: 'Clients', component: ClientsScreen, path: 'clients', icon: 'account-multiple'},
];
