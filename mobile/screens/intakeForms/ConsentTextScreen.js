import {useForm, useWatch} from 'react-hook-form';

import AppText from '../../components/AppText';
import FormScreen from '../../components/forms/FormScreen';
import FormTextField from '../../components/forms/FormTextField';
import LinkButton from '../../components/LinkButton';
import OnlineActionRow from '../../components/OnlineActionRow';
import QueryScreen from '../../components/QueryScreen';
import RowGroup from '../../components/RowGroup';
import {useAdapters} from '../../src/adapters/adaptersContext';
import {useGetIntakeSettingsQuery} from '../../src/api/generated/endpoints';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSaveBusiness} from '../../src/hooks/useSaveBusiness';
import {restrictScreen} from '../staff/restrictScreen';

const TITLE = 'Health form and consent';

const ConsentTextForm = ({settings: {consentText, defaultConsentText, previewPath}}) => {
  const {InAppBrowser, serverUrl} = useAdapters();
  const saveBusiness = useSaveBusiness();
  const preview = useDisclosure();
  const form = useForm({defaultValues: {consentText}});
  const isDefaultText = useWatch({control: form.control, name: 'consentText'}) === defaultConsentText;
  const restoreDefaultText = () => form.setValue('consentText', defaultConsentText, {shouldDirty: true});

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Save consent text"
      onSubmit={values => saveBusiness(values, 'Consent text saved')}>
      <AppText color="onSurfaceVariant">
        Clients get your health form when they book. It asks about their health and preferences, and ends with your
        consent text and their signature.
      </AppText>
      <RowGroup>
        <OnlineActionRow
          icon="eye-outline"
          title="Preview the form"
          subtitle="As clients see it, with your saved text"
          hasChevron
          onPress={preview.open}
        />
      </RowGroup>
      <FormTextField
        control={form.control}
        name="consentText"
        label="Consent text"
        type="multiline"
        rows={18}
        hint="Signed forms keep the text that was signed. Check that it suits the rules where you work."
      />
      {!isDefaultText && (
        <LinkButton icon="restore" label="Use the standard text" isLeading onPress={restoreDefaultText} />
      )}
      {preview.isOpen && <InAppBrowser url={serverUrl + previewPath} title="Preview" onClose={preview.close} />}
    </FormScreen>
  );
};

const ConsentTextScreen = () => (
  <QueryScreen title={TITLE} variant="modal" queries={[useGetIntakeSettingsQuery()]}>
    {settings => <ConsentTextForm settings={settings} />}
  </QueryScreen>
);

export default restrictScreen(ConsentTextScreen, {title: TITLE, variant: 'modal'});
