import {INITIAL_TIME} from './times';
import {startTestServers} from '../../../test-support/servers';

export default async () => {
  globalThis.stopTestServers = await startTestServers(INITIAL_TIME);
};
