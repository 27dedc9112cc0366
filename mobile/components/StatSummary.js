import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import Card from './Card';
import Divider from './Divider';
import {SPACING} from '../src/theme/scales';

// The number of titleLarge digits that fit across a 360-point screen.
const MAX_ROW_LENGTH = 28;

const isCrowded = stats => stats.some(({value}) => String(value).length * stats.length > MAX_ROW_LENGTH);

/** A card of figures side by side. `stats` is `[{label, value}]`. */
const StatSummary = ({stats}) => (
  <Card style={styles.card}>
    {stats.map(({label, value}, index) => (
      <Fragment key={label}>
        {index > 0 && <Divider />}
        <View accessible style={isCrowded(stats) ? styles.crowdedStat : styles.stat}>
          <AppText
            variant={isCrowded(stats) ? 'titleSmall' : 'titleLarge'}
            isCentered
            isTabular
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceMuted" isCentered maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </View>
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md},
  stat: {flex: 1},
  crowdedStat: {flexGrow: 1, flexShrink: 1},
});

export default StatSummary;
