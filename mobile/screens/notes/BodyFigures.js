import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Body from 'react-native-body-highlighter';
import {useTheme} from 'react-native-paper';

import {BODY_REGIONS, convertSide, listSelectedSides, SIDES, toggleBodyArea} from './bodyAreas';
import AppText from '../../components/AppText';
import {SPACING} from '../../src/theme/scales';

const VIEWS = ['front', 'back'];
const UNSELECTED_ALPHA_HEX = '59';

const BodyFigure = ({view, areas, scale, onChange}) => {
  const {colors} = useTheme();
  const unselectedFill = colors.outline + UNSELECTED_ALPHA_HEX;

  // The library's parts have their own default color, so unselected ones are listed too.
  const parts = BODY_REGIONS.flatMap(({name, slugs}) => {
    const sides = listSelectedSides(areas, name);
    const side = sides.length === 1 ? convertSide(sides[0], view) : undefined;
    return slugs.map(slug => ({slug, side, color: sides.length > 0 ? colors.primary : unselectedFill}));
  });

  const handlePartPress = ({slug}, figureSide) => {
    const region = BODY_REGIONS.find(({slugs}) => slugs.includes(slug));
    onChange?.(toggleBodyArea(areas, region.name, convertSide(figureSide, view)));
  };

  return (
    <View>
      <View style={styles.sideLabels}>
        {SIDES.map(side => (
          <AppText key={side} variant="labelSmall" color="onSurfaceMuted" allowFontScaling={false}>
            {convertSide(side, view)[0].toUpperCase()}
          </AppText>
        ))}
      </View>
      <Body
        side={view}
        data={parts}
        scale={scale}
        border="none"
        defaultFill={unselectedFill}
        onBodyPartPress={handlePartPress}
      />
    </View>
  );
};

/** The front and back of a body with `areas` highlighted. Screen readers use the list of areas instead. */
const BodyFigures = figureProps => (
  <View aria-hidden style={styles.figures}>
    {VIEWS.map(view => (
      <BodyFigure key={view} view={view} {...figureProps} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs},
  sideLabels: {
    position: 'absolute',
    top: '8%',
    left: '14%',
    right: '14%',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});

export default memo(BodyFigures);
