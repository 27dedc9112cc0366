import {useController} from 'react-hook-form';

import SwitchRow from '../SwitchRow';

const FormSwitchRow = ({control, name, ...rowProps}) => {
  const {field} = useController({control, name});
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
};

export default FormSwitchRow;
