import {TEST_LOGINS, TEST_PASSWORD} from './testLogins';
import Columns from '../components/Columns';
import PrimaryButton from '../components/PrimaryButton';
import SectionHeading from '../components/SectionHeading';

const TestLoginButtons = ({onSubmit}) => (
  <>
    <SectionHeading title="Test logins" />
    <Columns>
      {Object.values(TEST_LOGINS).map(({label, email}) => (
        <PrimaryButton key={email} label={label} isTonal onPress={() => onSubmit({email, password: TEST_PASSWORD})} />
      ))}
    </Columns>
  </>
);

export default TestLoginButtons;
