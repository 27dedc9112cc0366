import FormTextField from './FormTextField';

const NEW_PASSWORD_PROPS = {autoComplete: 'new-password', hint: 'At least 8 characters.'};

/** With `isNew`, password managers suggest a password instead of filling the stored one. */
const PasswordField = ({isNew, ...fieldProps}) => (
  <FormTextField
    name="password"
    label="Password"
    type="password"
    autoComplete="current-password"
    {...(isNew && NEW_PASSWORD_PROPS)}
    {...fieldProps}
  />
);

export default PasswordField;
