import {useFormState} from 'react-hook-form';

import Banner from '../Banner';
import PrimaryButton from '../PrimaryButton';

const RETRYABLE_ERROR_CODES = ['timeout', 'network_error'];

/** A form's primary action, under the error that useFormSubmit set on `root.server`. */
const SubmitButton = ({control, label, ...buttonProps}) => {
  const serverError = useFormState({control}).errors.root?.server;
  return (
    <>
      {serverError && <Banner tone="error" icon="alert-circle-outline" text={serverError.message} />}
      <PrimaryButton label={RETRYABLE_ERROR_CODES.includes(serverError?.type) ? 'Try again' : label} {...buttonProps} />
    </>
  );
};

export default SubmitButton;
