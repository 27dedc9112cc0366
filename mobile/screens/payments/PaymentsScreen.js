import {useCallback, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import PaymentRow from './PaymentRow';
import PeriodSummary from './PeriodSummary';
import {getPeriodEnd, resolvePeriod} from './reportPeriods';
import {hasPayments} from './reportSections';
import ReportTables from './ReportTables';
import Divider from '../../components/Divider';
import EmptyState from '../../components/EmptyState';
import GroupedList from '../../components/GroupedList';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import QueryContent from '../../components/QueryContent';
import RowGroup from '../../components/RowGroup';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SegmentedControl from '../../components/SegmentedControl';
import SkeletonList from '../../components/SkeletonList';
import {useGetPaymentReportQuery} from '../../src/api/generated/endpoints';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useFileShare} from '../../src/hooks/useFileShare';
import {useIsWideLayout} from '../../src/hooks/useIsWideLayout';
import {useOpenRecordIds} from '../../src/hooks/useOpenRecordIds';
import {usePagedQuery} from '../../src/hooks/usePagedQuery';
import {useSession} from '../../src/hooks/useSession';
import {SPACING} from '../../src/theme/scales';
import {formatShortDate} from '../../src/utils/dateFormats';
import {getToday} from '../../src/utils/dates';

const PERIOD_OPTIONS = [
  {value: 'day', label: 'Day'},
  {value: 'week', label: 'Week'},
  {value: 'month', label: 'Month'},
  {value: 'year', label: 'Year'},
];
const PAYMENT_LIST_TAGS = ['payments', 'appointments', 'clients'];
const LIST_PANE_WIDTH = 360;
const MAX_PERIOD_CONTROL_WIDTH = 480;

const PaymentsHeader = ({reportPeriod, onChangePeriod, onOpenSettings}) => {
  const today = getToday(useSession().business.timeZone);
  const endDate = getPeriodEnd(reportPeriod);
  const shareServerFile = useFileShare();
  const [exportPayments, isExporting] = useAsyncAction(() =>
    shareServerFile({
      url: '/reports/payments/export',
      params: reportPeriod,
      fileName: `payments-${reportPeriod.date}-to-${endDate}.csv`,
      mimeType: 'text/csv',
    }),
  );

  return (
    <ScreenHeader
      variant="tab"
      title="Payments"
      actions={
        <>
          <IconButton icon="cog-outline" label="Payment settings" onPress={onOpenSettings} />
          <IconButton icon="export-variant" label="Export payments" isDisabled={isExporting} onPress={exportPayments} />
        </>
      }>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={reportPeriod.period}
        onChange={period => onChangePeriod(resolvePeriod(period, today))}
        style={styles.periodControl}
      />
    </ScreenHeader>
  );
};

const PaymentsScreen = ({navigation}) => {
  const {timeZone} = useSession().business;
  const hasOpenDetail = useOpenRecordIds().length > 0;
  const hasReportPane = useIsWideLayout() && !hasOpenDetail;
  const [reportPeriod, setReportPeriod] = useState(() => resolvePeriod('week', getToday(timeZone)));
  const reportQuery = useGetPaymentReportQuery(reportPeriod);
  const paymentsQuery = usePagedQuery({
    url: '/payments',
    tags: PAYMENT_LIST_TAGS,
    params: {startDate: reportPeriod.date, endDate: getPeriodEnd(reportPeriod), includeDeclined: false},
  });
  const getGroupTitle = useCallback(payment => formatShortDate(payment.createdAt, timeZone, 'dddd, MMM D'), [timeZone]);

  const summary = (
    <PeriodSummary reportPeriod={reportPeriod} reportQuery={reportQuery} onChangePeriod={setReportPeriod} />
  );
  const listHeader = (
    <>
      {summary}
      {hasPayments(reportQuery.currentData) && (
        <RowGroup>
          <ListRow
            icon="chart-bar"
            title="By staff, service and method"
            onPress={() => navigation.navigate('PaymentReport', reportPeriod)}
          />
        </RowGroup>
      )}
    </>
  );
  const emptyList = (
    <QueryContent queries={[reportQuery, paymentsQuery]} skeleton={<SkeletonList rowCount={3} isPadded />}>
      {() => (
        <EmptyState
          icon="credit-card-outline"
          title="No payments in this period"
          text="Open an appointment and choose Collect payment."
        />
      )}
    </QueryContent>
  );
  const renderPayment = payment => (
    <PaymentRow payment={payment} onPress={() => navigation.navigate('PaymentDetail', {paymentId: payment.id})} />
  );

  return (
    <ScreenLayout
      header={
        <PaymentsHeader
          reportPeriod={reportPeriod}
          onChangePeriod={setReportPeriod}
          onOpenSettings={() => navigation.navigate('PaymentSettings')}
        />
      }
      offlineSubject="your payments"
      isScrollable={false}>
      <View style={styles.panes}>
        {hasReportPane && (
          <>
            <ScrollView style={styles.flexible} contentContainerStyle={styles.reportContent}>
              {summary}
              <ReportTables reportPeriod={reportPeriod} reportQuery={reportQuery} />
            </ScrollView>
            <Divider />
          </>
        )}
        <View style={hasReportPane ? styles.listPane : styles.flexible}>
          <GroupedList
            items={(reportQuery.currentData && paymentsQuery.currentData) ?? []}
            getGroupTitle={getGroupTitle}
            renderRow={renderPayment}
            header={!hasReportPane && listHeader}
            ListEmptyComponent={emptyList}
            onEndReached={paymentsQuery.loadNextPage}
            onRefresh={() => Promise.all([reportQuery.refetch(), paymentsQuery.refetch()])}
          />
        </View>
      </View>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  periodControl: {maxWidth: MAX_PERIOD_CONTROL_WIDTH},
  panes: {flex: 1, flexDirection: 'row'},
  flexible: {flex: 1},
  listPane: {width: LIST_PANE_WIDTH},
  reportContent: {gap: SPACING.lg, padding: SPACING.page, paddingBottom: SPACING.xxl},
});

export default PaymentsScreen;
