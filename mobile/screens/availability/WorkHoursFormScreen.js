import {useController, useForm} from 'react-hook-form';

import WorkDayCard from './WorkDayCard';
import {getMemberRules, SUGGESTED_RULES, WEEKDAYS} from './workHours';
import AppText from '../../components/AppText';
import FormScreen from '../../components/forms/FormScreen';
import QueryScreen from '../../components/QueryScreen';
import {useListAvailabilityQuery, useUpdateAvailabilityMutation} from '../../src/api/generated/endpoints';
import {useMembersQuery} from '../../src/hooks/practiceQueries';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {getFirstName} from '../../src/utils/text';

const TITLE = 'Weekly hours';

const WorkHoursForm = ({member, availability}) => {
  const showSnackbar = useSnackbar();
  const isOwnSchedule = useSession().member.id === member.id;
  const [updateAvailability] = useUpdateAvailabilityMutation();
  const storedRules = getMemberRules(availability, member.id);
  const form = useForm({defaultValues: {rules: storedRules.length > 0 ? storedRules : SUGGESTED_RULES}});
  const {field} = useController({control: form.control, name: 'rules'});

  const saveHours = async availabilityUpdate => {
    await updateAvailability({memberId: member.id, availabilityUpdate}).unwrap();
    showSnackbar('Weekly hours saved');
  };

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save hours" onSubmit={saveHours}>
      <AppText color="onSurfaceVariant">
        Clients can book {isOwnSchedule ? 'you' : getFirstName(member.displayName)} during these hours. Existing
        appointments don’t move.
      </AppText>
      {WEEKDAYS.map(weekday => (
        <WorkDayCard key={weekday} weekday={weekday} rules={field.value} onChange={field.onChange} />
      ))}
    </FormScreen>
  );
};

const WorkHoursFormScreen = ({route}) => {
  const session = useSession();
  const queries = [useMembersQuery(), useListAvailabilityQuery()];
  return (
    <QueryScreen title={TITLE} variant="modal" queries={queries}>
      {(memberPage, availabilityPage) => (
        <WorkHoursForm
          member={memberPage.items.find(member => member.id === route.params?.memberId) ?? session.member}
          availability={availabilityPage.items}
        />
      )}
    </QueryScreen>
  );
};

export default WorkHoursFormScreen;
