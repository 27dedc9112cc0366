import {findPreviousNote, useClientNotesQuery} from './noteQueries';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SectionHeading from '../../components/SectionHeading';

/** The Plan of the client's last note before `appointment`. Renders nothing when there is none. */
const PreviousPlanSection = ({appointment}) => {
  const notes = useClientNotesQuery(appointment.clientId).currentData?.items ?? [];
  const plan = findPreviousNote(notes, appointment.startsAt)?.plan.trim();

  return plan ? (
    <>
      <SectionHeading title="Plan from last visit" />
      <Card>
        <AppText>{plan}</AppText>
      </Card>
    </>
  ) : null;
};

export default PreviousPlanSection;
