import {StyleSheet} from 'react-native';

import PeriodChart from './PeriodChart';
import {formatReportPeriod, getPeriodEnd, shiftPeriod} from './reportPeriods';
import {hasPayments, listAmountColumns} from './reportSections';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import SkeletonBlock from '../../components/SkeletonBlock';
import StatSummary from '../../components/StatSummary';
import {useSession} from '../../src/hooks/useSession';
import {SPACING} from '../../src/theme/scales';
import {getToday} from '../../src/utils/dates';
import {formatCompactAmount} from '../../src/utils/money';

const SKELETON_HEIGHT = 184;

const ChangePill = ({changePercent, period, isUnfinished}) => {
  const reference = `prior ${period}${isUnfinished ? ' so far' : ''}`;
  if (changePercent > 0) {
    return <Pill tone="success" label={`${changePercent}% above ${reference}`} />;
  }
  return (
    <Pill tone="neutral" label={`${changePercent === 0 ? 'Level with' : `${-changePercent}% below`} ${reference}`} />
  );
};

/** The total, chart and parts of `reportPeriod`. Its buttons stay in place while `reportQuery` loads. */
const PeriodSummary = ({reportPeriod, reportQuery, onChangePeriod}) => {
  const {business} = useSession();
  const today = getToday(business.timeZone);
  const {period} = reportPeriod;
  const isUnfinished = getPeriodEnd(reportPeriod) >= today;
  const report = reportQuery.currentData;

  return (
    <>
      <Card>
        <Row gap="xxs" style={styles.navigation}>
          <AppText role="heading" aria-level={2} variant="labelLarge" color="onSurfaceVariant" style={styles.flexible}>
            {formatReportPeriod(reportPeriod, today)}
          </AppText>
          <IconButton
            icon="chevron-left"
            label={`Previous ${period}`}
            onPress={() => onChangePeriod(shiftPeriod(reportPeriod, -1))}
          />
          <IconButton
            icon="chevron-right"
            label={`Next ${period}`}
            isDisabled={isUnfinished}
            onPress={() => onChangePeriod(shiftPeriod(reportPeriod, 1))}
          />
        </Row>
        {report ? (
          <>
            <Row isWrapping style={styles.total}>
              <AppText variant="headlineMedium" isTabular>
                {formatCompactAmount(report.totals.netCents, business)}
              </AppText>
              {report.changePercent !== null && (
                <ChangePill changePercent={report.changePercent} period={period} isUnfinished={isUnfinished} />
              )}
            </Row>
            {hasPayments(report) && <PeriodChart period={period} buckets={report.buckets} />}
          </>
        ) : (
          !reportQuery.isError && <SkeletonBlock height={SKELETON_HEIGHT} />
        )}
      </Card>
      {hasPayments(report) && (
        <StatSummary
          stats={listAmountColumns(report).map(({label, getCents}) => ({
            label,
            value: formatCompactAmount(getCents(report.totals), business),
          }))}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  navigation: {marginVertical: -SPACING.md, marginRight: -SPACING.md},
  flexible: {flex: 1},
  total: {justifyContent: 'space-between'},
});

export default PeriodSummary;
