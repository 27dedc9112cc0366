import moment from 'moment-timezone';
import {useController} from 'react-hook-form';

import FieldFrame from '../../../components/forms/FieldFrame';
import LinkButton from '../../../components/LinkButton';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import SectionHeading from '../../../components/SectionHeading';
import {useSession} from '../../../src/hooks/useSession';
import {formatRelativeDateTime} from '../../../src/utils/dateFormats';
import {useShortenMemberName} from '../../staff/useShortenMemberName';
import ConflictBanner from '../ConflictBanner';
import StartTimePicker from '../StartTimePicker';

/** The start, with the explanation of its conflicts. */
const StartTimeField = ({editor, initialDate}) => {
  const {form, values, updateValues, appointmentId, slotCheck} = editor;
  const {startsAt, serviceId, memberId, durationMin} = values;
  const isReadOnly = !editor.canReschedule;
  const {colleagueOpening} = slotCheck;
  const {timeZone} = useSession().business;
  const shortenMemberName = useShortenMemberName();
  const {fieldState} = useController({control: form.control, name: 'startsAt', rules: {required: 'Choose a time.'}});
  const isPast = startsAt && !isReadOnly && moment().isAfter(startsAt);

  return (
    <>
      <SectionHeading title="When" />
      <FieldFrame errorText={fieldState.error?.message} hint={isPast && 'This start time has already passed.'}>
        {isReadOnly ? (
          <RowGroup>
            <ListRow icon="clock-outline" title={formatRelativeDateTime(startsAt, timeZone)} />
          </RowGroup>
        ) : (
          <StartTimePicker
            session={serviceId && {appointmentId, serviceId, memberId, durationMin}}
            initialDate={initialDate}
            value={startsAt}
            onChange={instant => updateValues({startsAt: instant})}
          />
        )}
      </FieldFrame>
      <ConflictBanner slotCheck={slotCheck} memberName={editor.memberName} startsAt={startsAt} />
      {colleagueOpening && !isReadOnly && (
        <LinkButton
          icon="swap-horizontal"
          label={`Book with ${shortenMemberName(colleagueOpening.memberName)} instead`}
          isLeading
          onPress={() => updateValues({memberId: colleagueOpening.memberId, startsAt: colleagueOpening.startsAt})}
        />
      )}
    </>
  );
};

export default StartTimeField;
