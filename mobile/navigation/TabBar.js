import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {getTabName, listRoutes} from './routeRegistry';
import AppIcon from '../components/AppIcon';
import AppText from '../components/AppText';
import Touchable from '../components/Touchable';
import {SIZE, SPACING} from '../src/theme/scales';
import {useThemedStyles} from '../src/theme/useThemedStyles';

const TabButton = ({tabRoute, isSelected, onPress}) => {
  const styles = useThemedStyles(createStyles);
  const {name, icon, Badge} = tabRoute;
  const color = isSelected ? 'primary' : 'onSurfaceMuted';

  return (
    <Touchable role="tab" aria-label={name} aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View>
        <AppIcon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        {Badge && <Badge />}
      </View>
      <AppText variant="labelSmall" color={color} maxFontSizeMultiplier={1.3}>
        {name}
      </AppText>
    </Touchable>
  );
};

/** Hidden on detail screens, whose primary action takes the bottom edge. */
const TabBar = ({state, navigation, insets}) => {
  const styles = useThemedStyles(createStyles);
  const tabRoutes = listRoutes('tab');
  const focusedScreenName = getFocusedRouteNameFromRoute(state.routes[state.index]);

  if (focusedScreenName && focusedScreenName !== tabRoutes[state.index].name) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.tabBar, {paddingBottom: insets.bottom}]}>
      {tabRoutes.map((tabRoute, index) => (
        <TabButton
          key={tabRoute.name}
          tabRoute={tabRoute}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(getTabName(tabRoute))}
        />
      ))}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    tabBar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    tab: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs, minHeight: SIZE.row},
  });

export default TabBar;
