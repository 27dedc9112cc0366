import SeriesPreview from './SeriesPreview';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import SectionHeading from '../../../components/SectionHeading';
import {useIsOnline} from '../../../src/offline/useIsOnline';
import {formatCount} from '../../../src/utils/text';
import {formatInterval} from '../appointmentTexts';
import OptionRow from '../OptionRow';
import SeriesScopeControl from '../SeriesScopeControl';

const listIntegers = (first, last) => Array.from({length: last - first + 1}, (_, offset) => first + offset);

const INTERVAL_OPTIONS = [
  {value: null, label: 'Does not repeat'},
  ...listIntegers(1, 8).map(intervalWeeks => ({value: intervalWeeks, label: formatInterval(intervalWeeks)})),
];
const VISIT_COUNT_OPTIONS = listIntegers(2, 52).map(count => ({
  value: count,
  label: formatCount(count, 'appointment'),
}));

const RecurrenceRows = ({values, updateValues}) => {
  const isOnline = useIsOnline();
  if (!isOnline && !values.intervalWeeks) {
    return (
      <RowGroup>
        <ListRow icon="repeat" tone="neutral" title="Does not repeat" subtitle="Repeating needs a connection" />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <OptionRow
        title="Repeat"
        icon="repeat"
        options={INTERVAL_OPTIONS}
        value={values.intervalWeeks}
        onChange={intervalWeeks => updateValues({intervalWeeks})}
      />
      {values.intervalWeeks && (
        <OptionRow
          title="Number of appointments"
          icon="calendar-multiple"
          options={VISIT_COUNT_OPTIONS}
          value={values.visitCount}
          onChange={visitCount => updateValues({visitCount})}
        />
      )}
    </RowGroup>
  );
};

/** The recurrence of a new appointment, or the scope of a change to a recurring one, with the resulting visits. */
const SeriesFields = ({editor: {appointment, values, updateValues, seriesPlan}, members}) => (
  <>
    {!appointment && <RecurrenceRows values={values} updateValues={updateValues} />}
    {appointment?.seriesId && (
      <>
        <SectionHeading title="Apply to" />
        <SeriesScopeControl
          value={values.includesFollowing}
          onChange={includesFollowing => updateValues({includesFollowing})}
        />
      </>
    )}
    {seriesPlan && !seriesPlan.previewQuery.isUninitialized && (
      <SeriesPreview seriesPlan={seriesPlan} serviceId={values.serviceId} members={members} isNew={!appointment} />
    )}
  </>
);

export default SeriesFields;
