import {useGetBookingPageQuery} from '../../src/api/generated/endpoints';

/**
 * Returns the server's PUBLIC_URL, or undefined until it has loaded. A link for another person starts with it, because
 * the app's serverUrl can be a private address.
 */
export const usePublicUrl = queryOptions => useGetBookingPageQuery(undefined, queryOptions).data?.publicUrl;
