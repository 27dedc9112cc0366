import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {getTabName, listRoutes} from './routeRegistry';
import AppIcon from '../components/AppIcon';
import AppText from '../components/AppText';
import BrandMark from '../components/BrandMark';
import Touchable from '../components/Touchable';
import {useIsWideLayout} from '../src/hooks/useIsWideLayout';
import {RADIUS, SIZE, SPACING} from '../src/theme/scales';
import {useThemedStyles} from '../src/theme/useThemedStyles';

const RAIL_WIDTH = 88;

const TabButton = memo(({tabRoute, isInRail, isSelected, navigation}) => {
  const styles = useThemedStyles(createStyles);
  const {name, icon, Badge} = tabRoute;
  const color = isSelected ? 'primary' : 'onSurfaceMuted';

  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(getTabName(tabRoute))}
      style={[
        styles.tab,
        isInRail ? styles.railTab : styles.bottomTab,
        isInRail && isSelected && styles.selectedRailTab,
      ]}>
      <View>
        <AppIcon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        {Badge && <Badge />}
      </View>
      <AppText variant="labelSmall" color={color} maxFontSizeMultiplier={1.3}>
        {name}
      </AppText>
    </Touchable>
  );
});

/** A side rail on a wide window, and otherwise a bottom bar. */
const TabBar = ({selectedRoute, navigation}) => {
  const styles = useThemedStyles(createStyles);
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();
  const barStyle = isWide
    ? [styles.rail, {paddingTop: insets.top}]
    : [styles.bottomBar, {paddingBottom: insets.bottom}];

  return (
    <View role="tablist" style={barStyle}>
      {isWide && (
        <View style={styles.railMark}>
          <BrandMark size={40} />
        </View>
      )}
      {listRoutes('tab').map(tabRoute => (
        <TabButton
          key={tabRoute.name}
          tabRoute={tabRoute}
          isInRail={isWide}
          isSelected={tabRoute === selectedRoute}
          navigation={navigation}
        />
      ))}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    rail: {
      width: RAIL_WIDTH,
      gap: SPACING.xs,
      paddingHorizontal: SPACING.sm,
      borderRightWidth: 1,
      borderRightColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    railMark: {alignItems: 'center', paddingVertical: SPACING.page},
    bottomBar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    tab: {alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs, minHeight: SIZE.row},
    bottomTab: {flex: 1},
    railTab: {paddingVertical: SPACING.md, borderRadius: RADIUS.button},
    selectedRailTab: {backgroundColor: colors.primaryContainer},
  });

export default memo(TabBar);
