import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {useClientSearchQuery} from './clientQueries';
import {formatContactDetails} from './clientText';
import QuickAddClientSheet from './QuickAddClientSheet';
import AppText from '../../components/AppText';
import InitialsAvatar from '../../components/InitialsAvatar';
import ListRow from '../../components/ListRow';
import BottomSheet from '../../components/overlays/BottomSheet';
import QueryContent from '../../components/QueryContent';
import SearchField from '../../components/SearchField';
import {useScrollReset} from '../../src/hooks/useScrollReset';
import {useSession} from '../../src/hooks/useSession';
import {SPACING} from '../../src/theme/scales';

const ClientSearch = ({onSelect, onAdd}) => {
  const {business} = useSession();
  const [searchText, setSearchText] = useState('');
  const clientsQuery = useClientSearchQuery(searchText);
  const listRef = useScrollReset(searchText);
  const query = searchText.trim();

  const renderClient = ({item: client}) => (
    <ListRow
      leading={<InitialsAvatar name={client.fullName} />}
      title={client.fullName}
      subtitle={formatContactDetails(client, business.countryCode)}
      hasChevron={false}
      onPress={() => onSelect(client)}
    />
  );

  return (
    <View style={styles.search}>
      <SearchField
        label="Search clients"
        placeholder="Name, phone or email"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ListRow
        icon="account-plus-outline"
        title={query ? `Add “${query}” as a new client` : 'Add a new client'}
        onPress={() => onAdd(query)}
      />
      <QueryContent queries={[clientsQuery]}>
        {clients => (
          <FlatList
            ref={listRef}
            data={clients}
            renderItem={renderClient}
            keyboardShouldPersistTaps="handled"
            onEndReached={clientsQuery.loadNextPage}
            ListEmptyComponent={
              <AppText color="onSurfaceMuted" isCentered style={styles.emptyText}>
                {query ? 'No clients match this search.' : 'No clients yet. A first name is enough to add one.'}
              </AppText>
            }
          />
        )}
      </QueryContent>
    </View>
  );
};

const OpenClientPickerSheet = ({onClose, onSelect}) => {
  const [quickAddText, setQuickAddText] = useState(null);

  const selectClient = client => {
    onClose();
    onSelect(client);
  };

  return quickAddText === null ? (
    <BottomSheet title="Choose a client" isOpen isScrollable={false} onClose={onClose}>
      <ClientSearch onSelect={selectClient} onAdd={setQuickAddText} />
    </BottomSheet>
  ) : (
    <QuickAddClientSheet searchText={quickAddText} onClose={() => setQuickAddText(null)} onCreated={selectClient} />
  );
};

/** Searches for a client or adds one, then calls `onSelect(client)`. */
const ClientPickerSheet = ({isOpen, ...sheetProps}) => (isOpen ? <OpenClientPickerSheet {...sheetProps} /> : null);

const styles = StyleSheet.create({
  search: {flex: 1, paddingHorizontal: SPACING.page},
  emptyText: {padding: SPACING.xl},
});

export default ClientPickerSheet;
