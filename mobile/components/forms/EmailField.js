import FormTextField from './FormTextField';

const EmailField = fieldProps => (
  <FormTextField name="email" label="Email" type="email" autoComplete="email" {...fieldProps} />
);

export default EmailField;
