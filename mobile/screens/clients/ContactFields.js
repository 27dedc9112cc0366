import Columns from '../../components/Columns';
import FormTextField from '../../components/forms/FormTextField';

// A client can be added offline, where the server cannot report the missing name.
const FIRST_NAME_RULES = {validate: value => value.trim() !== '' || 'This is required.'};

const ContactFields = ({control}) => (
  <>
    <Columns>
      <FormTextField
        control={control}
        name="firstName"
        label="First name"
        type="name"
        rules={FIRST_NAME_RULES}
        hasNextField
      />
      <FormTextField control={control} name="lastName" label="Last name" type="name" hasNextField />
    </Columns>
    <FormTextField control={control} name="phone" label="Phone" type="phone" placeholder="Optional" hasNextField />
    <FormTextField control={control} name="email" label="Email" type="email" placeholder="Optional" />
  </>
);

export default ContactFields;
