import {convertAxiosError} from './apiErrors';

/** Sends a generated endpoint's request through the store's axios instance. */
export const sendRequest = async ({url, method, params, headers, body}, {extra, signal}) => {
  try {
    const response = await extra.httpClient.request({url, method, params, headers, data: body, signal});
    return {data: response.data};
  } catch (error) {
    return {error: convertAxiosError(error)};
  }
};
