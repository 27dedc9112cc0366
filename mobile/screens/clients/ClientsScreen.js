import {memo, useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';

import ClientList from './ClientList';
import {useClientSearchQuery} from './clientQueries';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import FloatingAddButton from '../../components/FloatingAddButton';
import LinkButton from '../../components/LinkButton';
import PrimaryButton from '../../components/PrimaryButton';
import Row from '../../components/Row';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SearchField from '../../components/SearchField';
import {useGetClientCountsQuery} from '../../src/api/generated/endpoints';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useFileShare} from '../../src/hooks/useFileShare';
import {useSession} from '../../src/hooks/useSession';
import {SPACING} from '../../src/theme/scales';
import {getToday} from '../../src/utils/dates';
import {formatCount} from '../../src/utils/text';

const HeaderActions = memo(({onImport}) => {
  const {business, member} = useSession();
  const shareServerFile = useFileShare();
  const [exportClients, isExporting] = useAsyncAction(() =>
    shareServerFile({
      url: '/clients/export',
      fileName: `clients-${getToday(business.timeZone)}.csv`,
      mimeType: 'text/csv',
    }),
  );
  return (
    <>
      {member.hasFullAccess && <LinkButton label="Import" onPress={onImport} />}
      <LinkButton label={isExporting ? 'Exporting…' : 'Export'} onPress={exportClients} />
    </>
  );
});

const ClientsScreen = ({navigation}) => {
  const {member} = useSession();
  const [searchText, setSearchText] = useState('');
  const clientsQuery = useClientSearchQuery(searchText);
  const {data: counts} = useGetClientCountsQuery();

  const isSearching = searchText.trim() !== '';
  const clientCount = clientsQuery.hasNextPage ? counts?.activeCount : clientsQuery.currentData?.length;
  const hasNoClients = clientCount === 0 && !isSearching && !counts?.activeCount;

  const openForm = () => navigation.navigate('ClientForm');
  const openImport = useCallback(() => navigation.navigate('ClientImport'), [navigation]);

  const deletedClientsLink = counts?.deletedCount > 0 && (
    <LinkButton label={`${counts.deletedCount} deleted`} onPress={() => navigation.navigate('DeletedClients')} />
  );
  const listHeader = (
    <Row style={styles.listHeader}>
      <AppText variant="bodySmall" color="onSurfaceMuted">
        {clientCount ? formatCount(clientCount, 'client') : ''}
      </AppText>
      {deletedClientsLink}
    </Row>
  );
  const emptyState = (
    <EmptyState
      icon="account-multiple-outline"
      title="No clients yet"
      text={
        member.hasFullAccess
          ? 'Add your first client, or bring your whole list from another app.'
          : 'Clients appear here when you add them or they book with you.'
      }>
      <PrimaryButton icon="plus" label="Add client" onPress={openForm} />
      {member.hasFullAccess && (
        <PrimaryButton icon="tray-arrow-down" label="Import clients" isTonal onPress={openImport} />
      )}
      {deletedClientsLink}
    </EmptyState>
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader variant="tab" title="Clients" actions={!hasNoClients && <HeaderActions onImport={openImport} />}>
          {!hasNoClients && (
            <SearchField
              label="Search clients"
              placeholder="Name, phone or email"
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </ScreenHeader>
      }
      floatingButton={!hasNoClients && <FloatingAddButton label="Add client" onPress={openForm} />}
      offlineSubject="your saved clients"
      isScrollable={false}>
      <ClientList
        clientsQuery={clientsQuery}
        searchText={searchText}
        header={listHeader}
        emptyState={hasNoClients && emptyState}
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  listHeader: {justifyContent: 'space-between', marginBottom: -SPACING.sm, paddingLeft: SPACING.xs},
});

export default ClientsScreen;
