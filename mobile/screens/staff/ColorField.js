import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import AppIcon from '../../components/AppIcon';
import FieldFrame from '../../components/forms/FieldFrame';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import {MEMBER_COLORS_BY_NAME} from '../../src/theme/memberColors';
import {RADIUS, SIZE} from '../../src/theme/scales';

const ColorField = ({control}) => {
  const {field} = useController({control, name: 'color'});
  return (
    <FieldFrame label="Color">
      <Row role="radiogroup" aria-label="Color" gap="md" isWrapping>
        {Object.entries(MEMBER_COLORS_BY_NAME).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === field.value}
            onPress={() => field.onChange(color)}
            style={[styles.swatch, {backgroundColor: color}]}>
            {color === field.value && <AppIcon name="check" size={24} color="onBrand" />}
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.full,
  },
});

export default ColorField;
