import {useWindowDimensions} from 'react-native';

const MIN_WIDE_WIDTH = 840;

/** Whether the window has room for the side rail and a second pane. Layout follows width, never the platform. */
export const useIsWideLayout = () => useWindowDimensions().width >= MIN_WIDE_WIDTH;
