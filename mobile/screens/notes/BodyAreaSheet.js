import {StyleSheet, View} from 'react-native';

import {BODY_REGIONS, listSelectedSides, SIDES, toggleBodyArea} from './bodyAreas';
import BodyFigures from './BodyFigures';
import AppText from '../../components/AppText';
import ChoiceChip from '../../components/ChoiceChip';
import BottomSheet from '../../components/overlays/BottomSheet';
import PrimaryButton from '../../components/PrimaryButton';
import Row from '../../components/Row';
import {SPACING} from '../../src/theme/scales';
import {formatSnakeCase} from '../../src/utils/text';

const FIGURE_SCALE = 0.8;

const BodyAreaSheet = ({areas, onChange, onClose}) => (
  <BottomSheet title="Body areas" isOpen onClose={onClose} footer={<PrimaryButton label="Done" onPress={onClose} />}>
    <BodyFigures areas={areas} scale={FIGURE_SCALE} onChange={onChange} />
    <View style={styles.regions}>
      {BODY_REGIONS.map(({name}) => (
        <Row key={name}>
          <AppText variant="titleSmall" style={styles.regionName}>
            {formatSnakeCase(name)}
          </AppText>
          {SIDES.map(side => (
            <ChoiceChip
              key={side}
              role="checkbox"
              aria-label={formatSnakeCase(`${side}_${name}`)}
              label={formatSnakeCase(side)}
              isSelected={listSelectedSides(areas, name).includes(side)}
              style={styles.sideChip}
              onPress={() => onChange(toggleBodyArea(areas, name, side))}
            />
          ))}
        </Row>
      ))}
    </View>
  </BottomSheet>
);

const styles = StyleSheet.create({
  regions: {gap: SPACING.sm},
  regionName: {flex: 1},
  sideChip: {minWidth: 72},
});

export default BodyAreaSheet;
