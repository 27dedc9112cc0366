import {AccessibilityInfo} from 'react-native';

import {useAsyncAction} from './useAsyncAction';
import {getErrorText} from '../api/apiErrors';

const setServerErrors = (form, error) => {
  const fieldErrors = Object.entries(error.fieldErrors ?? {}).filter(([name]) => form.getValues(name) !== undefined);
  fieldErrors.forEach(([name, message], index) => form.setError(name, {message}, {shouldFocus: index === 0}));
  if (fieldErrors.length === 0) {
    form.setError('root.server', {type: error.code, message: getErrorText(error)});
  }
};

/**
 * Returns `[submitForm, isSubmitting]` for a react-hook-form `form`. The server declares the validation rules: when
 * `onSubmit` rejects, each field error is set on the field of that name, and any other error on `root.server`.
 */
export const useFormSubmit = (form, onSubmit) =>
  useAsyncAction(() =>
    form.handleSubmit(async values => {
      try {
        await onSubmit(values);
      } catch (error) {
        setServerErrors(form, error);
        AccessibilityInfo.announceForAccessibility(getErrorText(error));
      }
    })(),
  );
