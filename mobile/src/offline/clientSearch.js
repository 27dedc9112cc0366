import {lruMemoize} from '@reduxjs/toolkit';

import {compareCodeUnits, foldText} from '../utils/text';

// The client list is cached in parts, by the first digit of the id, so one edit downloads and encrypts only its part.
const PARTITIONS = [...'0123456789abcdef'];

/** `idPrefix` is a client's id, or its first digit. */
export const buildPartitionRequest = idPrefix => ({url: `/sync/clients/${idPrefix[0]}`});

export const getSortName = client => foldText(client.fullName);

const buildSearchFields = client => {
  const sortName = getSortName(client);
  return {client, sortName, searchText: `${sortName} ${client.email ?? ''} ${client.phone ?? ''}`};
};

/** As on the server, a phone number matches by its digits, and any other query by all of its words. */
const createMatcher = (query = '') => {
  const foldedQuery = foldText(query);
  const digits = foldedQuery.replace(/[\s()+./-]/g, '');
  const terms = /^\d+$/.test(digits) ? [digits.replace(/^00?(?=\d{3})/, '')] : foldedQuery.split(/\s+/);
  return ({searchText}) => terms.every(term => searchText.includes(term));
};

export const matchesClientQuery = (client, query) => createMatcher(query)(buildSearchFields(client));

const buildSearchIndex = lruMemoize((...pages) =>
  pages
    .flatMap(page => page.items.map(buildSearchFields))
    .sort((left, right) => compareCodeUnits(left.sortName, right.sortName)),
);

const readPartitions = async cache => {
  const entries = await Promise.all(PARTITIONS.map(partition => cache.readEntry(buildPartitionRequest(partition))));
  return entries.every(Boolean) ? entries : undefined;
};

/** Before the first prefetch has finished, a small practice's whole list may be in one cached page. */
const readSinglePage = async (cache, {url, params}) => {
  const firstPage = await cache.readEntry({url, params: {...params, query: '', cursor: ''}});
  return firstPage && !firstPage.data.nextCursor ? [firstPage] : undefined;
};

/** Resolves with the argument for findMatchingClients, or with undefined unless every client is cached. */
export const loadSearchIndex =
  () =>
  async (dispatch, getState, {syncContext}) => {
    const entries = syncContext && (await readPartitions(syncContext.cache));
    return entries ? buildSearchIndex(...entries.map(entry => entry.data)) : undefined;
  };

/** As on the server, names that start with `query` precede the other matches. */
export const findMatchingClients = (searchIndex, query = '') => {
  const matches = searchIndex.filter(createMatcher(query));
  const namePrefix = foldText(query);
  const hasPrefix = ({sortName}) => sortName.startsWith(namePrefix);
  return [...matches.filter(hasPrefix), ...matches.filter(match => !hasPrefix(match))].map(match => match.client);
};

/** Answers the first page of `GET /clients` with all cached matches. Returns undefined unless every client is cached. */
export const searchCachedClients = async (cache, request) => {
  const entries = (await readPartitions(cache)) ?? (await readSinglePage(cache, request));
  if (!entries) {
    return undefined;
  }
  const items = findMatchingClients(buildSearchIndex(...entries.map(entry => entry.data)), request.params.query);
  return {data: {items, nextCursor: null}, requestedAt: Math.min(...entries.map(entry => entry.requestedAt))};
};
