import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {useCalendarActions} from './calendarActionsContext';
import GridText from './GridText';
import AppIcon from '../../components/AppIcon';
import InitialsAvatar from '../../components/InitialsAvatar';
import Touchable from '../../components/Touchable';
import {SIZE, SPACING} from '../../src/theme/scales';

/** Heads a member's column or row, and opens their menu. `isCompact` shows only the avatar. */
const MemberButton = ({member, width, isCompact}) => {
  const {openMemberMenu} = useCalendarActions();
  const isActive = member.status === 'active';

  return (
    <Touchable
      aria-label={`Options for ${member.displayName}${isActive ? '' : ', deactivated'}`}
      onPress={() => openMemberMenu(member)}
      style={[styles.button, {width}]}>
      <InitialsAvatar name={member.displayName} color={member.color} size={isCompact ? 24 : 28} />
      {!isCompact && (
        <>
          <GridText variant="bodySmall" color={isActive ? 'onSurface' : 'onSurfaceMuted'} isBold style={styles.name}>
            {member.shortName}
          </GridText>
          <AppIcon
            name={isActive ? 'chevron-down' : 'account-alert'}
            size={14}
            color={isActive ? 'onSurfaceMuted' : 'error'}
          />
        </>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.xxs,
  },
  name: {flexShrink: 1, marginLeft: SPACING.xs},
});

export default memo(MemberButton);
