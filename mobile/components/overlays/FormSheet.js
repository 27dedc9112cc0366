import BottomSheet from './BottomSheet';
import {useFormSubmit} from '../../src/hooks/useFormSubmit';
import SubmitButton from '../forms/SubmitButton';

/** A sheet for a short react-hook-form `form`. It is open while mounted, and closes after `onSubmit` resolves. */
const FormSheet = ({title, form, submitLabel, submitTone, isDisabled, onSubmit, onClose, children}) => {
  const [submitForm, isSubmitting] = useFormSubmit(form, async values => {
    await onSubmit(values);
    onClose();
  });
  const submitButton = (
    <SubmitButton
      control={form.control}
      label={submitLabel}
      tone={submitTone}
      isBusy={isSubmitting}
      isDisabled={isDisabled}
      onPress={submitForm}
    />
  );

  return (
    <BottomSheet title={title} isOpen onClose={onClose} footer={submitButton}>
      {children}
    </BottomSheet>
  );
};

export default FormSheet;
