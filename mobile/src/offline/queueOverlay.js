import {COLLECTIONS, NOTES_URL, parseRecordUrl, UNWRITTEN_SESSIONS_URL} from './collections';
import {OPERATION_KINDS} from './operationKinds';

/** Returns the latest record, by id, of the operations that a response requested at `requestedAt` may lack. */
const collectRecords = (operations, collectionUrl, requestedAt) =>
  new Map(
    operations
      .filter(({kind}) => OPERATION_KINDS[kind].collectionUrl === collectionUrl)
      .filter(({status, syncedAt}) => status === 'queued' || syncedAt > requestedAt)
      .map(({record}) => [record.id, record]),
  );

const isSuperseded = (record, serverRecord) => !record.isPendingSync && serverRecord?.version >= record.version;

const overlayItems = (items, records, {url, params = {}}) => {
  const {isListed, isBefore} = COLLECTIONS[url];
  let overlaidItems = items;
  for (const record of records) {
    const serverRecord = items.find(item => item.id === record.id);
    if (isSuperseded(record, serverRecord)) {
      continue;
    }
    overlaidItems = overlaidItems.filter(item => item !== serverRecord);
    // In a list of several pages the record goes on the first, so that it appears once.
    if (!params.cursor && isListed(record, params)) {
      const index = overlaidItems.findIndex(item => isBefore(record, item, params));
      overlaidItems.splice(index === -1 ? overlaidItems.length : index, 0, record);
    }
  }
  return overlaidItems;
};

/**
 * Returns the data of the response `entry` with `operations` applied. Without `entry`, only the request for one queued
 * record has an answer.
 */
export const overlayOperations = (request, entry, operations) => {
  const {data, requestedAt = 0} = entry ?? {};
  const recordUrl = parseRecordUrl(request.url);
  if (recordUrl) {
    const record = collectRecords(operations, recordUrl.collectionUrl, requestedAt).get(recordUrl.recordId);
    return record && !isSuperseded(record, data) ? record : data;
  }
  if (data && COLLECTIONS[request.url]) {
    const records = collectRecords(operations, request.url, requestedAt);
    return {...data, items: overlayItems(data.items, [...records.values()], request)};
  }
  if (data && request.url === UNWRITTEN_SESSIONS_URL) {
    const notes = [...collectRecords(operations, NOTES_URL, requestedAt).values()];
    return {...data, items: data.items.filter(item => !notes.some(note => note.appointmentId === item.appointmentId))};
  }
  return data;
};
