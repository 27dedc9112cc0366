import AppIcon from './AppIcon';
import ListRow from './ListRow';

const ICONS_BY_ROLE = {
  radio: {selected: 'check-circle', unselected: 'circle-outline'},
  checkbox: {selected: 'checkbox-marked', unselected: 'checkbox-blank-outline'},
};

/** A ListRow with a selection mark. `role` is "radio" or "checkbox". */
const ChoiceRow = ({role = 'radio', isSelected, ...rowProps}) => (
  <ListRow
    role={role}
    aria-checked={isSelected}
    hasChevron={false}
    trailing={
      <AppIcon
        name={ICONS_BY_ROLE[role][isSelected ? 'selected' : 'unselected']}
        size={24}
        color={isSelected ? 'primary' : 'outline'}
      />
    }
    {...rowProps}
  />
);

export default ChoiceRow;
