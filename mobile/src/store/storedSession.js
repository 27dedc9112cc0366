const STORAGE_KEY = 'session';

/** @returns {Promise<{token: string, memberId: string} | null>} */
export const readStoredSession = async secureStorage => JSON.parse(await secureStorage.getItem(STORAGE_KEY));

export const writeStoredSession = (secureStorage, {token, member}) =>
  secureStorage.setItem(STORAGE_KEY, JSON.stringify({token, memberId: member.id}));

export const deleteStoredSession = secureStorage => secureStorage.removeItem(STORAGE_KEY);
