import {StyleSheet, View} from 'react-native';

import AmountCard from './AmountCard';
import {formatReportPeriod} from './reportPeriods';
import {formatRate, listAmountColumns, listBreakdowns, RATE_COLUMNS, RATE_EXPLANATION} from './reportSections';
import AppText from '../../components/AppText';
import FieldFrame from '../../components/forms/FieldFrame';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import QueryContent from '../../components/QueryContent';
import RowGroup from '../../components/RowGroup';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeading from '../../components/SectionHeading';
import {useGetPaymentReportQuery, useListMemberRatesQuery} from '../../src/api/generated/endpoints';
import {useSession} from '../../src/hooks/useSession';
import {RADIUS, SPACING} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';
import {getToday} from '../../src/utils/dates';
import {formatAmount, formatCompactAmount} from '../../src/utils/money';
import {joinDetails} from '../../src/utils/text';

const listTotalLines = ({serviceCents, taxCents, tipCents, refundCents, refundedTaxCents, refundedTipCents}) => [
  {label: 'Services', amountCents: serviceCents},
  {label: 'Tax', amountCents: taxCents},
  {label: 'Tips', amountCents: tipCents},
  {label: 'Refunded services', amountCents: refundedTaxCents + refundedTipCents - refundCents},
  {label: 'Refunded tax', amountCents: -refundedTaxCents},
  {label: 'Refunded tips', amountCents: -refundedTipCents},
];

const formatRates = rates =>
  joinDetails(...RATE_COLUMNS.map(({label, field}) => `${label}\u00A0${formatRate(rates[field])}`));

/** `groups` is sorted by netCents, largest first. */
const Breakdown = ({title, groups, columns}) => {
  const styles = useThemedStyles(createStyles);
  const {business} = useSession();
  const formatPart = (label, amountCents) =>
    amountCents !== 0 && `${label}\u00A0${formatCompactAmount(amountCents, business)}`;

  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {groups.map(group => (
          <View key={group.key} accessible>
            <ListRow
              title={group.name}
              subtitle={joinDetails(...columns.map(({label, getCents}) => formatPart(label, getCents(group))))}
              trailing={
                <AppText variant="titleSmall" isTabular>
                  {formatAmount(group.netCents, business)}
                </AppText>
              }
            />
            {group.netCents > 0 && (
              <View style={[styles.bar, {width: `${(100 * group.netCents) / groups[0].netCents}%`}]} />
            )}
          </View>
        ))}
      </RowGroup>
    </>
  );
};

const PaymentReportScreen = ({route}) => {
  const {business} = useSession();
  const reportPeriod = {period: route.params.period, date: route.params.date};
  const reportQuery = useGetPaymentReportQuery(reportPeriod);
  const ratesQuery = useListMemberRatesQuery(reportPeriod);

  return (
    <ScreenLayout
      header={<ScreenHeader title="Breakdown" />}
      offlineSubject="this report"
      onRefresh={() => Promise.all([reportQuery.refetch(), ratesQuery.refetch()])}>
      <QueryContent queries={[reportQuery, ratesQuery]}>
        {(report, ratesPage) => (
          <>
            <AmountCard
              heading={<Pill label={formatReportPeriod(reportPeriod, getToday(business.timeZone))} />}
              amountText={formatAmount(report.totals.netCents, business)}
              lines={listTotalLines(report.totals)}
            />
            {listBreakdowns(report).map(
              ({title, groups}) =>
                groups.length > 0 && (
                  <Breakdown key={title} title={title} groups={groups} columns={listAmountColumns(report)} />
                ),
            )}
            <SectionHeading title="Appointments" />
            <FieldFrame hint={RATE_EXPLANATION}>
              <RowGroup>
                {ratesPage.items.map(rates => (
                  <ListRow key={rates.memberId} title={rates.memberName} subtitle={formatRates(rates)} />
                ))}
              </RowGroup>
            </FieldFrame>
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    bar: {height: SPACING.xs, marginBottom: SPACING.card, borderRadius: RADIUS.full, backgroundColor: colors.primary},
  });

export default PaymentReportScreen;
