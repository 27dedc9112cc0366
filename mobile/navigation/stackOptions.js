import {TransitionPresets} from '@react-navigation/stack';

// Screens render their own ScreenHeader.
export const STACK_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};

const FULL_SCREEN_MODAL_OPTIONS = {...TransitionPresets.ModalSlideFromBottomIOS, presentation: 'modal'};

export const createModalOptions = (isWide, colors) => ({
  gestureEnabled: false,
  ...(isWide
    ? {
        presentation: 'transparentModal',
        cardOverlayEnabled: false,
        cardStyle: {flex: 1, backgroundColor: colors.backdrop},
      }
    : FULL_SCREEN_MODAL_OPTIONS),
});
