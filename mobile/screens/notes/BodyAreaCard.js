import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import BodyAreaSheet from './BodyAreaSheet';
import BodyFigures from './BodyFigures';
import Card from '../../components/Card';
import LinkButton from '../../components/LinkButton';
import Pill from '../../components/Pill';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {SPACING} from '../../src/theme/scales';
import {formatSnakeCase} from '../../src/utils/text';

const FIGURE_SCALE = 0.43;

/** The treated areas, on a figure and by name. Without `onChange` it is read-only. */
const BodyAreaCard = ({areas, onChange}) => {
  const sheet = useDisclosure();
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <BodyFigures areas={areas} scale={FIGURE_SCALE} onChange={onChange} />
      </View>
      <View style={styles.areas}>
        {areas.map(area => (
          <Pill key={area} label={formatSnakeCase(area)} />
        ))}
        {onChange && <LinkButton icon="plus" label="Add area" isLeading onPress={sheet.open} />}
      </View>
      {sheet.isOpen && <BodyAreaSheet areas={areas} onChange={onChange} onClose={sheet.close} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: SPACING.sm},
  figures: {flexGrow: 1},
  areas: {flexGrow: 1, alignItems: 'flex-start', gap: SPACING.xs + SPACING.xxs, minWidth: 120},
});

export default memo(BodyAreaCard);
