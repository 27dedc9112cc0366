import {usePreference} from '../../src/hooks/usePreference';
import {useSession} from '../../src/hooks/useSession';

/** Like `useState`, for the reader that this device remembers for the current business, or null. */
export const usePairedReader = () => usePreference(`pairedReader.${useSession().business.id}`, null);
