import ClientForm from './ClientForm';
import QueryScreen from '../../components/QueryScreen';
import {useGetClientQuery} from '../../src/api/generated/endpoints';

const EDIT_TITLE = 'Edit client';

const ClientFormScreen = ({route}) => {
  const clientId = route.params?.clientId;
  const clientQuery = useGetClientQuery({clientId}, {skip: !clientId});

  return clientId ? (
    <QueryScreen title={EDIT_TITLE} variant="modal" queries={[clientQuery]}>
      {client => <ClientForm title={EDIT_TITLE} client={client} refetchClient={() => clientQuery.refetch().unwrap()} />}
    </QueryScreen>
  ) : (
    <ClientForm title="New client" />
  );
};

export default ClientFormScreen;
