import BodyAreaCard from './BodyAreaCard';
import {PRESSURE_OPTIONS, SECTIONS} from './noteContent';
import NoteSection from './NoteSection';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import {useSession} from '../../src/hooks/useSession';
import {formatRelativeDateTime} from '../../src/utils/dateFormats';
import {joinDetails} from '../../src/utils/text';

/** The content and addenda of `note`, read-only. */
const NoteRecord = ({note}) => {
  const {timeZone} = useSession().business;
  const pressureOption = PRESSURE_OPTIONS.find(option => option.value === note.pressure);

  return (
    <>
      {note.bodyAreas.length > 0 && <BodyAreaCard areas={note.bodyAreas} />}
      {pressureOption && (
        <RowGroup>
          <ListRow icon="gauge" tone="neutral" title={`${pressureOption.label} pressure`} />
        </RowGroup>
      )}
      {SECTIONS.filter(({name}) => note[name].trim()).map(section => (
        <NoteSection key={section.name} section={section} text={note[section.name].trim()} />
      ))}
      {note.addenda.length > 0 && <SectionHeading title="Addenda" />}
      {note.addenda.map(addendum => (
        <Card key={addendum.id}>
          <AppText selectable>{addendum.text}</AppText>
          <AppText variant="bodySmall" color="onSurfaceMuted">
            {joinDetails(addendum.memberName, formatRelativeDateTime(addendum.at, timeZone))}
          </AppText>
        </Card>
      ))}
    </>
  );
};

export default NoteRecord;
