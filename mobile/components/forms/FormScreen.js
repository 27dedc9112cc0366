import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useFormState} from 'react-hook-form';

import DiscardGuard from './DiscardGuard';
import SubmitButton from './SubmitButton';
import {useFormSubmit} from '../../src/hooks/useFormSubmit';
import {useIsOnline} from '../../src/offline/useIsOnline';
import OfflineNotice from '../OfflineNotice';
import ScreenHeader from '../ScreenHeader';
import ScreenLayout from '../ScreenLayout';

const renderDefaultSubmitButton = buttonProps => <SubmitButton {...buttonProps} />;

/**
 * A modal screen for a react-hook-form `form`. After `onSubmit(values)` resolves, it calls `onSaved(result)`, which by
 * default closes the screen. Saving needs a connection unless `canSaveOffline` is set.
 */
const FormScreen = ({
  title,
  actions,
  form,
  submitLabel,
  submitTone,
  onSubmit,
  onSaved,
  canSaveOffline,
  renderSubmitButton = renderDefaultSubmitButton,
  children,
}) => {
  const navigation = useNavigation();
  const isBlockedOffline = !useIsOnline() && !canSaveOffline;
  const {isDirty} = useFormState({control: form.control});
  const [completedSave, setCompletedSave] = useState(null);
  const [submitForm, isSubmitting] = useFormSubmit(form, async values => {
    setCompletedSave({result: await onSubmit(values)});
  });

  // Navigation waits for the render that disables DiscardGuard.
  const handleSaved = useEffectEvent(result => (onSaved ? onSaved(result) : navigation.goBack()));
  useEffect(() => {
    if (completedSave) {
      handleSaved(completedSave.result);
    }
  }, [completedSave]);

  return (
    <ScreenLayout
      header={<ScreenHeader variant="modal" title={title} actions={actions} />}
      footer={
        <>
          {isBlockedOffline && <OfflineNotice text="Connect to save this." />}
          {renderSubmitButton({
            control: form.control,
            label: submitLabel,
            tone: submitTone,
            isBusy: isSubmitting || completedSave !== null,
            isDisabled: isBlockedOffline,
            onPress: submitForm,
          })}
        </>
      }>
      {children}
      <DiscardGuard hasChanges={isDirty && !completedSave} />
    </ScreenLayout>
  );
};

export default FormScreen;
