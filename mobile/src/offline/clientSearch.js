import {lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';

import {compareCodeUnits, foldText} from '../utils/text';

// The client list is cached in parts, by the first digit of the id, so one edit downloads and encrypts only its part.
const PARTITIONS = [...'0123456789abcdef'];

/** `idPrefix` is a client's id, or its first digit. */
export const buildPartitionRequest = idPrefix => ({url: `/sync/clients/${idPrefix[0]}`});

const getSearchFields = weakMapMemoize(client => {
  const sortName = foldText(client.fullName);
  return {client, sortName, searchText: `${sortName} ${client.email ?? ''} ${client.phone ?? ''}`};
});

export const getSortName = client => getSearchFields(client).sortName;

/** As on the server, a phone number matches by its digits, and any other query by all of its words. */
const createMatcher = (query = '') => {
  const foldedQuery = foldText(query);
  const digits = foldedQuery.replace(/[\s()+./-]/g, '');
  const alternatives = /^\d+$/.test(digits)
    ? [[digits], [digits.replace(/^00?(?=\d{3})/, '')]]
    : [foldedQuery.split(/\s+/)];
  return ({searchText}) => alternatives.some(terms => terms.every(term => searchText.includes(term)));
};

export const matchesClientQuery = (client, query) => createMatcher(query)(getSearchFields(client));

const buildSearchIndex = lruMemoize((...pages) =>
  pages
    .flatMap(page => page.items.map(client => getSearchFields(client)))
    .sort((left, right) => compareCodeUnits(left.sortName, right.sortName)),
);

const readCompleteList = async (cache, {url, params}) => {
  const partitions = await Promise.all(PARTITIONS.map(partition => cache.readEntry(buildPartitionRequest(partition))));
  if (partitions.every(Boolean)) {
    return partitions;
  }
  // Before the first prefetch has finished, a small practice's whole list may be in one cached page.
  const firstPage = await cache.readEntry({url, params: {...params, query: '', cursor: ''}});
  return firstPage && !firstPage.data.nextCursor ? [firstPage] : undefined;
};

/** Answers the first page of `GET /clients` with all cached matches. Returns undefined unless every client is cached. */
export const searchCachedClients = async (cache, request) => {
  const entries = await readCompleteList(cache, request);
  if (!entries) {
    return undefined;
  }
  const matches = buildSearchIndex(...entries.map(entry => entry.data)).filter(createMatcher(request.params.query));
  return {
    data: {items: matches.map(match => match.client), nextCursor: null},
    requestedAt: Math.min(...entries.map(entry => entry.requestedAt)),
  };
};
