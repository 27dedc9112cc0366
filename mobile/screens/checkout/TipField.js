import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import ChoiceChip from '../../components/ChoiceChip';
import FormAmountField from '../../components/forms/FormAmountField';
import Row from '../../components/Row';
import SectionHeading from '../../components/SectionHeading';
import {RADIUS} from '../../src/theme/scales';

const TipField = ({control, tipOptions}) => {
  const {field} = useController({control, name: 'tipChoice'});
  const choices = [
    {value: 0, label: 'None', accessibleName: 'No tip'},
    ...tipOptions.map(({percent}) => ({value: percent, label: `${percent}%`, accessibleName: `${percent}% tip`})),
    {value: 'custom', label: 'Other', accessibleName: 'Other tip'},
  ];

  return (
    <>
      <SectionHeading title="Tip" />
      <Row role="radiogroup" aria-label="Tip" isWrapping>
        {choices.map(({value, label, accessibleName}) => (
          <ChoiceChip
            key={value}
            label={label}
            aria-label={accessibleName}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
            style={styles.chip}
          />
        ))}
      </Row>
      {field.value === 'custom' && (
        <FormAmountField control={control} name="customTipCents" label="Tip amount" autoFocus />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  chip: {flexGrow: 1, borderRadius: RADIUS.full},
});

export default TipField;
