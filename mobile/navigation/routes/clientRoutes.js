import ClientDetailScreen from '../../screens/clients/ClientDetailScreen';
import ClientFormScreen from '../../screens/clients/ClientFormScreen';
import ClientsScreen from '../../screens/clients/ClientsScreen';
import DeletedClientsScreen from '../../screens/clients/DeletedClientsScreen';
import ClientImportScreen from '../../screens/clients/import/ClientImportScreen';
import ConsentTextScreen from '../../screens/intakeForms/ConsentTextScreen';
import IntakeFormScreen from '../../screens/intakeForms/IntakeFormScreen';

export const CLIENT_ROUTES = [
  {kind: 'tab', name: 'Clients', component: ClientsScreen, path: 'clients', icon: 'account-multiple'},
  {kind: 'detail', name: 'ClientDetail', component: ClientDetailScreen, path: 'client/:clientId'},
  {kind: 'detail', name: 'DeletedClients', component: DeletedClientsScreen, path: 'deleted-clients'},
  {kind: 'modal', name: 'ClientForm', component: ClientFormScreen, path: 'client-form/:clientId?'},
  {kind: 'modal', name: 'ClientImport', component: ClientImportScreen, path: 'client-import'},
  {kind: 'detail', name: 'IntakeForm', component: IntakeFormScreen, path: 'health-forms/:clientId/:formId?'},
  {kind: 'modal', name: 'ConsentText', component: ConsentTextScreen, path: 'consent-text'},
];
