import {useDeferredValue} from 'react';

/** True in a component's first render. Work that it skips then runs after that render has been shown. */
export const useIsFirstFrame = () => useDeferredValue(false, true);
