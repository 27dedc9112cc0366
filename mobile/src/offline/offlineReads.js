import {buildPartitionRequest, searchCachedClients} from './clientSearch';
import {CLIENTS_URL, COLLECTIONS, parseRecordUrl} from './collections';
import {overlayOperations} from './queueOverlay';
import {selectOperations} from './queueSelectors';

const EMPTY_LIST_ENTRY = {data: {items: [], nextCursor: null}, requestedAt: 0};

const extractRecord = (listEntries, recordId) =>
  listEntries
    .map(({data, requestedAt}) => ({data: data.items.find(item => item.id === recordId), requestedAt}))
    .filter(entry => entry.data);

const findInLists = async (cache, {collectionUrl, recordId}) => {
  const partition = collectionUrl === CLIENTS_URL && (await cache.readEntry(buildPartitionRequest(recordId)));
  const loadedLists = [partition, ...(await cache.listLoadedEntries(collectionUrl))].filter(Boolean);
  // A record is usually opened from a list, which spares decrypting the others.
  const entries = extractRecord(loadedLists, recordId);
  return entries.length > 0 ? entries : extractRecord(await cache.listStoredEntries(collectionUrl), recordId);
};

const findEntry = async (cache, request) => {
  const {url, params = {}} = request;
  const recordUrl = parseRecordUrl(url);
  if (recordUrl) {
    const entries = [await cache.readEntry(request), ...(await findInLists(cache, recordUrl))].filter(Boolean);
    return entries.sort((left, right) => right.requestedAt - left.requestedAt)[0];
  }
  const isClientSearch = url === CLIENTS_URL && !params.isDeleted && !params.cursor;
  return (isClientSearch && (await searchCachedClients(cache, {url, params}))) || cache.readEntry(request);
};

// A client who has not reached the server has no history there.
const isListOfQueuedClient = ({url, params}, operations) =>
  url in COLLECTIONS && operations.some(({record}) => record.id === params?.clientId && record.version === 0);

/** Resolves with the answer to the GET `request` from the cache and the queue, or with undefined when there is none. */
export const readOffline =
  request =>
  async (dispatch, getState, {syncContext}) => {
    const entry = syncContext ? await findEntry(syncContext.cache, request) : undefined;
    const operations = selectOperations(getState());
    return overlayOperations(request, isListOfQueuedClient(request, operations) ? EMPTY_LIST_ENTRY : entry, operations);
  };
