import moment from 'moment-timezone';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import {useSession} from '../../src/hooks/useSession';
import {RADIUS, SPACING} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';
import {formatCompactAmount} from '../../src/utils/money';

const CHART_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
const LABEL_WIDTH = 48;

// Each `labelStep`-th bucket has a label. Patterns are moment's.
const AXIS_BY_PERIOD = {
  day: {labelPattern: 'h A', labelStep: 6, firstLabelIndex: 3, peakPattern: '[hour:] h A', gap: SPACING.xxs},
  week: {labelPattern: 'ddd', labelStep: 1, firstLabelIndex: 0, peakPattern: '[day:] dddd', gap: SPACING.lg},
  month: {labelPattern: 'D', labelStep: 7, firstLabelIndex: 0, peakPattern: '[day:] MMM D', gap: SPACING.xxs},
  year: {labelPattern: 'MMM', labelStep: 2, firstLabelIndex: 0, peakPattern: '[month:] MMMM', gap: SPACING.xs},
};

/** A bar for each of the report's `buckets`, with the largest one highlighted. */
const PeriodChart = ({period, buckets}) => {
  const styles = useThemedStyles(createStyles);
  const {business} = useSession();
  const {labelPattern, labelStep, firstLabelIndex, peakPattern, gap} = AXIS_BY_PERIOD[period];
  const peakCents = Math.max(1, ...buckets.map(bucket => bucket.netCents));
  const peakBucket = buckets.find(bucket => bucket.netCents === peakCents);

  const formatStart = (bucket, pattern) => moment.tz(bucket.startsAt, business.timeZone).format(pattern);
  const describeBucket = (bucket, pattern) =>
    `${formatStart(bucket, pattern)}, ${formatCompactAmount(bucket.netCents, business)}`;
  const bucketTexts = buckets
    .filter(bucket => bucket.netCents !== 0)
    .map(bucket => describeBucket(bucket, labelPattern));

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={['Payments chart', ...bucketTexts].join('. ')}
        style={[styles.chart, {gap}]}>
        {buckets.map((bucket, index) => (
          <View key={index} style={styles.column}>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  bucket === peakBucket && styles.peakBar,
                  {height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * bucket.netCents) / peakCents)},
                ]}
              />
            </View>
            {index % labelStep === firstLabelIndex && (
              <AppText
                variant="bodySmall"
                color="onSurfaceMuted"
                isCentered
                maxFontSizeMultiplier={1.2}
                style={styles.label}>
                {formatStart(bucket, labelPattern)}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {peakBucket && (
        <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
          {`Best ${describeBucket(peakBucket, peakPattern)}`}
        </AppText>
      )}
    </>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    chart: {flexDirection: 'row'},
    column: {flex: 1, alignItems: 'center', gap: SPACING.xs},
    track: {alignSelf: 'stretch', justifyContent: 'flex-end', height: CHART_HEIGHT},
    bar: {borderRadius: RADIUS.small, backgroundColor: colors.primary, opacity: 0.22},
    peakBar: {opacity: 1},
    label: {width: LABEL_WIDTH},
  });

export default PeriodChart;
