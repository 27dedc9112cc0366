import {createApi} from '@reduxjs/toolkit/query/react';

import {runBaseQuery} from './baseQuery';

/** `generated/endpoints.js` injects the endpoints and tag types. */
export const baseApi = createApi({
  baseQuery: runBaseQuery,
  refetchOnMountOrArgChange: 60,
  // By default one unanswered request would postpone every refetch.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
