import {PAYMENT_METHODS} from './paymentTexts';

const UNASSIGNED_NAME = 'No appointment';

const AMOUNT_COLUMNS = [
  {label: 'Services', getCents: totals => totals.serviceCents},
  {label: 'Tax', getCents: totals => totals.taxCents, isOptional: true},
  {label: 'Tips', getCents: totals => totals.tipCents},
  {label: 'Refunds', getCents: totals => -totals.refundCents},
];

export const RATE_COLUMNS = [
  {label: 'Utilization', field: 'utilizationPercent'},
  {label: 'No-shows', field: 'noShowPercent'},
  {label: 'Rebooked', field: 'rebookingPercent'},
];

export const RATE_EXPLANATION =
  'Utilization is booked time out of work hours. Rebooked counts the appointments that had a next one booked within a day.';

export const formatRate = percent => (percent === null ? '–' : `${percent}%`);

export const hasPayments = report => report?.byMethod.length > 0;

/** Returns the parts of the net amount. A practice that charged no tax gets no tax column. */
export const listAmountColumns = report =>
  AMOUNT_COLUMNS.filter(column => !column.isOptional || column.getCents(report.totals) !== 0);

export const listBreakdowns = report => {
  const nameGroups = groups => groups.map(group => ({...group, name: group.name ?? UNASSIGNED_NAME}));
  return [
    {title: 'By staff', groups: nameGroups(report.byMember)},
    {title: 'By service', groups: nameGroups(report.byService)},
    {title: 'By method', groups: report.byMethod.map(group => ({...group, name: PAYMENT_METHODS[group.key].label}))},
  ];
};
