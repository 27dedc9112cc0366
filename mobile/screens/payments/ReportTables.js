import {formatRate, listAmountColumns, listBreakdowns, RATE_COLUMNS, RATE_EXPLANATION} from './reportSections';
import ReportTable from './ReportTable';
import FieldFrame from '../../components/forms/FieldFrame';
import QueryContent from '../../components/QueryContent';
import {useListMemberRatesQuery} from '../../src/api/generated/endpoints';
import {useSession} from '../../src/hooks/useSession';
import {formatAmount} from '../../src/utils/money';

const NET_COLUMN = {label: 'Net', getCents: totals => totals.netCents};

const RatesTable = ({memberRates}) => (
  <FieldFrame hint={RATE_EXPLANATION}>
    <ReportTable
      title="Staff"
      columnLabels={RATE_COLUMNS.map(column => column.label)}
      rows={memberRates.map(rates => ({
        key: rates.memberId,
        cells: [rates.memberName, ...RATE_COLUMNS.map(column => formatRate(rates[column.field]))],
      }))}
    />
  </FieldFrame>
);

const BreakdownTable = ({title, groups, report}) => {
  const {business} = useSession();
  const columns = [...listAmountColumns(report), NET_COLUMN];
  const formatCells = (name, totals) => [
    name,
    ...columns.map(column => formatAmount(column.getCents(totals), business)),
  ];

  return (
    <ReportTable
      title={title}
      columnLabels={columns.map(column => column.label)}
      rows={[
        ...groups.map(group => ({key: group.key, cells: formatCells(group.name, group)})),
        {key: 'total', cells: formatCells('Total', report.totals), isTotal: true},
      ]}
    />
  );
};

/** The report for a wide window. */
const ReportTables = ({reportPeriod, reportQuery}) => {
  const ratesQuery = useListMemberRatesQuery(reportPeriod);
  return (
    <QueryContent queries={[reportQuery, ratesQuery]}>
      {(report, ratesPage) => (
        <>
          <RatesTable memberRates={ratesPage.items} />
          {listBreakdowns(report).map(
            ({title, groups}) =>
              groups.length > 0 && <BreakdownTable key={title} title={title} groups={groups} report={report} />,
          )}
        </>
      )}
    </QueryContent>
  );
};

export default ReportTables;
