import axios from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

export const createHttpClient = (serverUrl, getSessionToken) => {
  const httpClient = axios.create({baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS, paramsSerializer: {indexes: null}});
  const addBearerToken = config => {
    const sessionToken = getSessionToken();
    if (sessionToken) {
      config.headers.setAuthorization(`Bearer ${sessionToken}`);
    }
    return config;
  };
  // A synchronous interceptor binds the request to the session that was current when it was made.
  httpClient.interceptors.request.use(addBearerToken, null, {synchronous: true});
  return httpClient;
};
