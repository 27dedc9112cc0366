import {randomUUID} from 'node:crypto';

import {waitFor} from '@testing-library/react-native';

import {startFaultProxy} from './faultProxy';
import {createTestAdapters} from './testAdapters';
import {buildInstant, TIME_ZONE, TODAY} from './times';
import {createLiveWebSocket} from './webSockets';
import {api} from '../../src/api/generated/endpoints';
import {FULL_PAGE} from '../../src/hooks/practiceQueries';
import {selectNextOperation} from '../../src/offline/queueSelectors';
import {selectRefusedChanges} from '../../src/offline/review';
import {submitWrite} from '../../src/offline/submitWrite';
import {createStore} from '../../src/store/createStore';
import {startApp} from '../../src/store/startApp';
import {writeStoredSession} from '../../src/store/storedSession';
import {getWeekRange} from '../../src/utils/dates';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach(stop => stop()));

export const waitUntil = isMet => waitFor(async () => expect(await isMet()).toBeTruthy(), {interval: 10});

const buildWeekArguments = (localDate = TODAY) => ({...getWeekRange(localDate, TIME_ZONE), ...FULL_PAGE});

export const waitForPrefetch = ({offlineStorage}) =>
  waitUntil(async () => (await offlineStorage.getAllKeys()).some(key => key.endsWith('/prefetchCheckpoint')));

/** Returns every key and value of the device's offline storage as one string. */
export const dumpStorage = async ({offlineStorage}) => {
  const keys = await offlineStorage.getAllKeys();
  const values = await Promise.all(keys.map(key => offlineStorage.getItem(key)));
  return [...keys, ...values, ...values.map(value => Buffer.from(value, 'base64').toString())].join('\n');
};

/** The app without its screens: a store that syncs through a fault proxy. `isLive` adds change events and the prefetch. */
export const startDevice = async (actor, {isLive = false} = {}) => {
  const proxy = await startFaultProxy();
  const adapters = createTestAdapters({serverUrl: proxy.url, ...(isLive && {createWebSocket: createLiveWebSocket})});
  await writeStoredSession(adapters.secureStorage, actor);
  let store;
  let stopApp;

  const readQuery = (endpointName, queryArguments) =>
    store.dispatch(api.endpoints[endpointName].initiate(queryArguments, {forceRefetch: true})).unwrap();

  const launchApp = async () => {
    stopApp?.();
    store = createStore(adapters);
    stopApp = store.dispatch(startApp());
    await waitUntil(() => store.getState().session.isRestored);
    await readQuery('getSession');
  };

  const saveRecord = (kind, recordId, body) =>
    store.dispatch(submitWrite({memberId: actor.member.id, kind, recordId, body, isWriterMounted: () => true}));

  stopFunctions.push(() => stopApp());
  await launchApp();
  return {
    adapters,
    proxy,
    readQuery,
    saveRecord,
    restartApp: launchApp,
    stopApp: () => stopApp(),
    dispatch: action => store.dispatch(action),
    selectState: selector => selector(store.getState()),
    setIsConnected: adapters.networkStatus.setIsConnected,
    readWeek: async localDate => (await readQuery('listAppointments', buildWeekArguments(localDate))).items,
    /** The current week as an open calendar shows it, after one `readWeek`. */
    getShownWeek: () => api.endpoints.listAppointments.select(buildWeekArguments())(store.getState()).data.items,
    listRefusedChanges: () => selectRefusedChanges(store.getState()),
    addClient: fields =>
      saveRecord('client', randomUUID(), {firstName: 'Ben', lastName: 'Carter', version: 0, ...fields}),
    bookAppointment: (client, service, clockTime, fields) =>
      saveRecord('appointment', randomUUID(), {
        clientId: client.id,
        serviceId: service.id,
        memberId: actor.member.id,
        startsAt: buildInstant(clockTime),
        source: 'phone',
        version: 0,
        ...fields,
      }),
    editAppointment: (appointment, fields) => saveRecord('appointment', appointment.id, {...appointment, ...fields}),
    changeStatus: ({id, version}, status) => saveRecord('status', id, {status, version}),
    async syncQueue() {
      adapters.networkStatus.setIsConnected(true);
      await waitUntil(() => !selectNextOperation(store.getState()));
    },
  };
};
