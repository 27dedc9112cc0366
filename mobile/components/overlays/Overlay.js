import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useLayoutEffect} from 'react';
import {Keyboard} from 'react-native';
import {Portal} from 'react-native-paper';

import {OverlayContext} from './overlayContext';
import {HideSnackbarContext} from '../../src/hooks/useSnackbar';

/**
 * The portal of a sheet or dialog. `children` render outside the navigation context, and one commit after their owner.
 * A TextInput whose value arrives that late moves its cursor, so its state must be inside `children` or in a form.
 */
const Overlay = ({onClose, children}) => {
  const navigation = useContext(NavigationContext);
  const registerOverlay = useContext(OverlayContext);
  const hideSnackbar = useContext(HideSnackbarContext);

  // An earlier message would cover the fields of a short sheet.
  useLayoutEffect(hideSnackbar, [hideSnackbar]);

  // This runs before the portal mounts `children`, so an input among them can still take focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return registerOverlay();
  }, [registerOverlay]);

  // A link or a notification can open another screen underneath.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  return <Portal>{children}</Portal>;
};

export default Overlay;
