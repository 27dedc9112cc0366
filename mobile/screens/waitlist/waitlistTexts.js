import {formatCalendarDate} from '../../src/utils/dateFormats';
import {getFirstName, joinDetails} from '../../src/utils/text';

export const PART_OF_DAY_OPTIONS = [
  {value: null, label: 'Any time'},
  {value: 'morning', label: 'Mornings', subtitle: 'Before noon'},
  {value: 'afternoon', label: 'Afternoons', subtitle: 'Noon to 5 PM'},
  {value: 'evening', label: 'Evenings', subtitle: 'From 5 PM'},
];

/** "Deep tissue with Maya" */
export const formatRequestedService = (entry, services, members) => {
  const service = services.find(({id}) => id === entry.serviceId);
  const member = members.find(({id}) => id === entry.memberId);
  return [service?.name, member && getFirstName(member.displayName)].filter(Boolean).join(' with ');
};

/** "Jun 7 – Jun 13 · Mornings" */
export const formatRequestedTimes = ({startDate, endDate, partOfDay}) =>
  joinDetails(
    [...new Set([startDate, endDate])].map(localDate => formatCalendarDate(localDate, 'MMM D')).join(' – '),
    PART_OF_DAY_OPTIONS.find(option => option.value === partOfDay).label,
  );
