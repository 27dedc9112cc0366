import {useDispatch} from 'react-redux';

import {convertAxiosError} from '../api/apiErrors';

const downloadAndShareFile =
  ({url, params, fileName, mimeType}) =>
  async (dispatch, getState, {adapters, httpClient}) => {
    const response = await httpClient
      .get(url, {params, responseType: 'arraybuffer'})
      .catch(error => Promise.reject(convertAxiosError(error)));
    await adapters.sharing.shareFile({fileName, mimeType, bytes: new Uint8Array(response.data)});
  };

/** Returns `shareServerFile({url, params, fileName, mimeType})`. The file bypasses the store and the cache. */
export const useFileShare = () => {
  const dispatch = useDispatch();
  return fileRequest => dispatch(downloadAndShareFile(fileRequest));
};
