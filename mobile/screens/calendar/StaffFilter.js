import {StyleSheet} from 'react-native';

import GridText from './GridText';
import AppIcon from '../../components/AppIcon';
import {buildMemberOption} from '../../components/memberOptions';
import OptionSheet from '../../components/overlays/OptionSheet';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {RADIUS, SIZE, SPACING} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';

const ALL_STAFF_OPTION = {value: null, label: 'All staff', icon: 'account-multiple-outline'};

/** `onChange` receives a member id, or null for all staff. */
const StaffFilter = ({members, selectedMember, onChange}) => {
  const styles = useThemedStyles(createStyles);
  const sheet = useDisclosure();
  const label = selectedMember ? selectedMember.shortName : ALL_STAFF_OPTION.label;

  return (
    <>
      <Touchable aria-label={`Showing ${label}`} onPress={sheet.open} style={styles.touchTarget}>
        <Row gap="xs" style={styles.pill}>
          <GridText variant="labelLarge" style={styles.label}>
            {label}
          </GridText>
          <AppIcon name="chevron-down" size={18} />
        </Row>
      </Touchable>
      <OptionSheet
        title="Show calendar for"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={[ALL_STAFF_OPTION, ...members.map(buildMemberOption)]}
        value={selectedMember?.id ?? null}
        onChange={onChange}
      />
    </>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    touchTarget: {flexShrink: 1, justifyContent: 'center', minHeight: SIZE.touchTarget},
    pill: {
      paddingVertical: SPACING.sm,
      paddingLeft: SPACING.card,
      paddingRight: SPACING.sm,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: RADIUS.full,
    },
    label: {flexShrink: 1},
  });

export default StaffFilter;
