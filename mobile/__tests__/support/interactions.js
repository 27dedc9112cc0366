import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';

export const pressRole = async (role, name) => userEvent.press(await screen.findByRole(role, {name, disabled: false}));

export const pressButton = name => pressRole('button', name);

export const fillField = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export const setIsConnected = ({networkStatus}, isConnected) =>
  act(async () => networkStatus.setIsConnected(isConnected));
