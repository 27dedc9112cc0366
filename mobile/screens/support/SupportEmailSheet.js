import {useForm} from 'react-hook-form';
import {Linking} from 'react-native';

import Banner from '../../components/Banner';
import FormTextField from '../../components/forms/FormTextField';
import BottomSheet from '../../components/overlays/BottomSheet';
import PrimaryButton from '../../components/PrimaryButton';
import {useSendSupportEmailMutation} from '../../src/api/generated/endpoints';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useRecordId} from '../../src/hooks/useRecordId';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {useIsOnline} from '../../src/offline/useIsOnline';

const buildMailtoUrl = (address, subject, body) =>
  `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;

/** The fallback form. When the server cannot take it either, the text goes to the device's mail app. */
const SupportEmailSheet = ({text, onChangeText, supportEmail = '', onClose}) => {
  const {member, business} = useSession();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const id = useRecordId();
  const {control} = useForm({defaultValues: {text}});
  const [sendSupportEmail, {error}] = useSendSupportEmailMutation();
  const fieldErrorText = error?.fieldErrors?.text;
  const needsMailApp = !isOnline || Boolean(error && !fieldErrorText);

  const [sendEmail, isSending] = useAsyncAction(async () => {
    const result = await sendSupportEmail({supportMessageCreate: {id, text}});
    if (!result.error) {
      showSnackbar(`Email sent. We’ll reply to ${member.email}.`);
      onChangeText('');
      onClose();
    }
  });

  const openMailApp = () =>
    Linking.openURL(buildMailtoUrl(supportEmail, `Support request from ${business.name}`, text)).catch(() =>
      showSnackbar('This device has no mail app. Your text is kept for when you’re back online.'),
    );

  return (
    <BottomSheet
      isOpen
      title="Email support"
      onClose={onClose}
      footer={
        <>
          {needsMailApp && <PrimaryButton icon="open-in-new" label="Open in mail app" onPress={openMailApp} />}
          {isOnline && (
            <PrimaryButton label="Send email" isTonal={needsMailApp} isBusy={isSending} onPress={sendEmail} />
          )}
        </>
      }>
      {needsMailApp && (
        <Banner
          icon="cloud-off-outline"
          title="We can’t send this right now."
          text="Your text is kept here, and your mail app can send it."
        />
      )}
      <FormTextField
        control={control}
        name="text"
        rules={{onChange: event => onChangeText(event.target.value)}}
        label="What do you need help with?"
        type="multiline"

        hint={`We’ll reply to ${member.email}. Please leave out clients’ details.`}
        errorText={fieldErrorText}
      />
    </BottomSheet>
  );
};

export default SupportEmailSheet;
