import {TransitionPresets} from '@react-navigation/stack';

// Screens render their own ScreenHeader.
export const STACK_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};

export const MODAL_OPTIONS = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  presentation: 'modal',
  gestureEnabled: false,
};
