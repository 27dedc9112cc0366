import {useState} from 'react';

import ClientList from './ClientList';
import {useClientSearchQuery} from './clientQueries';
import EmptyState from '../../components/EmptyState';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SearchField from '../../components/SearchField';

const DeletedClientsScreen = () => {
  const [searchText, setSearchText] = useState('');
  const clientsQuery = useClientSearchQuery(searchText, {isDeleted: true});

  return (
    <ScreenLayout
      header={
        <ScreenHeader title="Deleted clients">
          <SearchField label="Search deleted clients" value={searchText} onChangeText={setSearchText} />
        </ScreenHeader>
      }
      isScrollable={false}>
      <ClientList
        clientsQuery={clientsQuery}
        searchText={searchText}
        emptyState={
          <EmptyState
            icon="delete-restore"
            title="No deleted clients"
            text="Clients you delete stay here, so you can restore them."
          />
        }
      />
    </ScreenLayout>
  );
};

export default DeletedClientsScreen;
