import {useController} from 'react-hook-form';

import {ROLES} from './roles';
import ChoiceRow from '../../components/ChoiceRow';
import FieldFrame from '../../components/forms/FieldFrame';
import RowGroup from '../../components/RowGroup';

const ASSIGNABLE_ROLES = ['partial', 'full'];

const RoleField = ({control}) => {
  const {field} = useController({control, name: 'role'});
  return (
    <FieldFrame label="Access">
      <RowGroup>
        {ASSIGNABLE_ROLES.map(role => (
          <ChoiceRow
            key={role}
            {...ROLES[role]}
            isSelected={field.value === role}
            onPress={() => field.onChange(role)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
};

export default RoleField;
