import {createApi} from '@reduxjs/toolkit/query/react';

import {sendRequest} from './baseQuery';

/** `generated/endpoints.js` injects the endpoints and tag types. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnMountOrArgChange: 60,
  endpoints: () => ({}),
});
