import {getFocusedRouteNameFromRoute, useNavigation} from '@react-navigation/native';

/** For a modal screen. Returns `openDetail(name, params)`, which closes it and opens a detail screen in the open tab. */
export const useOpenDetail = () => {
  const navigation = useNavigation();
  return (name, params) => {
    const tabName = getFocusedRouteNameFromRoute(navigation.getState().routes[0]) ?? 'CalendarTab';
    navigation.popTo('Tabs', {screen: tabName, params: {screen: name, params, initial: false}});
  };
};
