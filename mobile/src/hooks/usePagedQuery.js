import {useMemo} from 'react';

import {api} from '../api/generated/endpoints';

export const PAGE_SIZE = 50;

// The code generator emits no infinite queries.
const {useListPagesInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({
    listPages: build.infiniteQuery({
      infiniteQueryOptions: {initialPageParam: '', getNextPageParam: lastPage => lastPage.nextCursor},
      query: ({queryArg: {url, params}, pageParam}) => ({
        url,
        params: {...params, limit: PAGE_SIZE, cursor: pageParam || undefined},
      }),
      providesTags: (result, error, {tags}) => tags,
    }),
  }),
});

/**
 * Reads the list at `url` page by page. The result suits QueryContent, with the loaded items as its data. With
 * `keepsPreviousItems`, the items for the previous `params` stay until the new ones arrive, as a search needs.
 */
export const usePagedQuery = ({url, tags, params, keepsPreviousItems = false}) => {
  const query = useListPagesInfiniteQuery({url, tags, params});
  const pages = (keepsPreviousItems && !query.isError ? query.data : query.currentData)?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  };

  return {...query, currentData: items, loadNextPage};
};
