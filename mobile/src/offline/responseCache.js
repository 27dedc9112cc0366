import {copyWithStructuralSharing} from '@reduxjs/toolkit/query/react';
import moment from 'moment-timezone';

// A response's time is an item of its own, so that an unchanged body is not encrypted again.
const BODY_PREFIX = 'body:';
const TIME_PREFIX = 'time:';
const MAX_AGE_DAYS = 14;
const MAX_ENTRY_COUNT = 1500;

/** @typedef {{data: any, requestedAt: number}} CacheEntry */

const serializeParams = (params = {}) =>
  JSON.stringify(
    Object.entries(params)
      .filter(([, value]) => value !== undefined && value !== '')
      .sort(),
  );

/** The latest response to each GET, in `storage` and, once used, in memory. A request is `{url, params}`. */
export const createResponseCache = storage => {
  /** @type {Map<string, Promise<CacheEntry | undefined>>} */
  const entriesByKey = new Map();

  const buildKey = ({url, params}) => `${url}?${storage.hashText(serializeParams(params))}`;

  const loadEntry = async key => {
    const [data, requestedAt = 0] = await Promise.all([
      storage.readItem(BODY_PREFIX + key),
      storage.readItem(TIME_PREFIX + key),
    ]).catch(() => []);
    return data === undefined ? undefined : {data, requestedAt};
  };

  const getEntry = key => {
    if (!entriesByKey.has(key)) {
      entriesByKey.set(key, loadEntry(key));
    }
    return entriesByKey.get(key);
  };

  const replaceEntry = async (key, {data: responseData, requestedAt}) => {
    const previousEntry = await getEntry(key);
    const data = copyWithStructuralSharing(previousEntry?.data, responseData);
    const isStored = data === previousEntry?.data || (await storage.writeItem(BODY_PREFIX + key, data));
    if (!isStored) {
      return previousEntry;
    }
    await storage.writeItem(TIME_PREFIX + key, requestedAt);
    return {data, requestedAt};
  };

  const listStoredKeys = async () =>
    (await storage.listNames())
      .filter(name => name.startsWith(BODY_PREFIX))
      .map(name => name.slice(BODY_PREFIX.length));

  const getUrlEntries = async (url, keys) =>
    (await Promise.all(keys.filter(key => key.startsWith(`${url}?`)).map(getEntry))).filter(Boolean);

  const removeKeys = keys => {
    keys.forEach(key => entriesByKey.set(key, Promise.resolve(undefined)));
    return storage.removeItems(keys.flatMap(key => [BODY_PREFIX + key, TIME_PREFIX + key]));
  };

  return {
    readEntry: request => getEntry(buildKey(request)),

    writeEntry(request, entry) {
      const key = buildKey(request);
      entriesByKey.set(key, replaceEntry(key, entry));
      return entriesByKey.get(key);
    },

    removeEntry: request => removeKeys([buildKey(request)]),

    /** Returns the entries for `url`, with any parameters, that need no decryption. */
    listLoadedEntries: url => getUrlEntries(url, [...entriesByKey.keys()]),

    listStoredEntries: async url => getUrlEntries(url, await listStoredKeys()),

    removeAllEntries: async () => removeKeys(await listStoredKeys()),

    async evictOldEntries() {
      const keys = await listStoredKeys();
      const times = await Promise.all(keys.map(async key => (await storage.readItem(TIME_PREFIX + key)) ?? 0));
      const countCutoff = [...times].sort((left, right) => right - left)[MAX_ENTRY_COUNT] ?? 0;
      const cutoff = Math.max(countCutoff, moment().subtract(MAX_AGE_DAYS, 'days').valueOf());
      await removeKeys(keys.filter((key, index) => times[index] <= cutoff));
    },
  };
};
