import {useForm, useWatch} from 'react-hook-form';

import ReminderChannelCard from './ReminderChannelCard';
import TemplateEditor from './TemplateEditor';
import Banner from '../../components/Banner';
import FormScreen from '../../components/forms/FormScreen';
import QueryScreen from '../../components/QueryScreen';
import SectionHeading from '../../components/SectionHeading';
import {useGetReminderSettingsQuery, useUpdateReminderSettingsMutation} from '../../src/api/generated/endpoints';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {restrictScreen} from '../staff/restrictScreen';

const TITLE = 'Reminders and notifications';

const CutoffNotice = ({control}) => {
  const {cancelCutoffHours} = useSession().business;
  const {isEmailEnabled, emailOffsetsMin, isSmsAvailable, isSmsEnabled, smsOffsetsMin} = useWatch({control});
  const offsetsMin = [
    ...(isEmailEnabled ? emailOffsetsMin : []),
    ...(isSmsAvailable && isSmsEnabled ? smsOffsetsMin : []),
  ];

  if (offsetsMin.length === 0 || Math.max(...offsetsMin) > cancelCutoffHours * 60) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="information-outline"
      title={`Every reminder arrives after your ${cancelCutoffHours}-hour cancellation cutoff.`}
      text="Add an earlier one, so clients can still reschedule online."
    />
  );
};

const ReminderSettingsForm = ({settings}) => {
  const showSnackbar = useSnackbar();
  const [updateReminderSettings] = useUpdateReminderSettingsMutation();
  const form = useForm({defaultValues: settings});
  const {control} = form;

  const saveSettings = async reminderSettingsUpdate => {
    await updateReminderSettings({reminderSettingsUpdate}).unwrap();
    showSnackbar('Reminders saved');
  };

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save reminders" onSubmit={saveSettings}>
      <SectionHeading title="When to remind clients" />
      <ReminderChannelCard control={control} channel="email" maxOffsetCount={settings.maxOffsetCount} />
      {settings.isSmsAvailable ? (
        <ReminderChannelCard control={control} channel="sms" maxOffsetCount={settings.maxOffsetCount} />
      ) : (
        <Banner
          icon="message-off-outline"
          title="Text messages are off on this server."
          text="Clients get email reminders only. Ask support about turning texts on."
        />
      )}
      <CutoffNotice control={control} />

      <SectionHeading title="What they say" />
      <TemplateEditor
        control={control}
        placeholderExamples={settings.placeholderExamples}
        isSmsAvailable={settings.isSmsAvailable}
      />
    </FormScreen>
  );
};

const ReminderSettingsScreen = () => (
  <QueryScreen title={TITLE} variant="modal" queries={[useGetReminderSettingsQuery()]}>
    {settings => <ReminderSettingsForm settings={settings} />}
  </QueryScreen>
);

export default restrictScreen(ReminderSettingsScreen, {title: TITLE, variant: 'modal'});
