import ClientListItem from './ClientListItem';
import EmptyState from '../../components/EmptyState';
import GroupedList from '../../components/GroupedList';
import QueryContent from '../../components/QueryContent';
import SkeletonList from '../../components/SkeletonList';
import {useScrollReset} from '../../src/hooks/useScrollReset';

// How far past the viewport rows are rendered, in points. In a search, each keystroke replaces all of them.
const DRAW_DISTANCES = {browsing: 250, searching: 20};
// FlashList also renders the rows in its recycle pool again when the data changes.
const RECYCLE_POOL_SIZE = 1;

/** Returns the first letter without its accent, or "#" for a character that has no case. */
const getInitialLetter = client => {
  const [initial] = client.fullName.normalize('NFD');
  return initial.toUpperCase() === initial.toLowerCase() ? '#' : initial.toUpperCase();
};

const renderClient = client => <ClientListItem client={client} />;

/** The result of useClientSearchQuery. `emptyState` is shown when there are no clients and no search. */
const ClientList = ({clientsQuery, searchText, header, emptyState}) => {
  const listRef = useScrollReset(searchText);
  const isSearching = searchText.trim() !== '';

  return (
    <QueryContent queries={[clientsQuery]} skeleton={<SkeletonList rowCount={8} isPadded />}>
      {clients => {
        if (clients.length > 0) {
          return (
            <GroupedList
              ref={listRef}
              items={clients}
              getGroupTitle={isSearching ? undefined : getInitialLetter}
              renderRow={renderClient}
              header={!isSearching && header}
              drawDistance={isSearching ? DRAW_DISTANCES.searching : DRAW_DISTANCES.browsing}
              maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
              keyboardDismissMode="on-drag"
              onRefresh={clientsQuery.refetch}
              onEndReached={clientsQuery.loadNextPage}
              onEndReachedThreshold={2}
            />
          );
        }
        return isSearching ? (
          <EmptyState icon="magnify" title="No matches" text="Try another part of their name, phone or email." />
        ) : (
          emptyState
        );
      }}
    </QueryContent>
  );
};

export default ClientList;
