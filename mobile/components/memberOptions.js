import InitialsAvatar from './InitialsAvatar';

export const ANY_MEMBER_OPTION = {value: null, icon: 'account-multiple-outline', label: 'Any therapist'};

/** Returns the OptionSheet option that selects `member`. */
export const buildMemberOption = member => ({
  value: member.id,
  label: member.displayName,
  subtitle: member.status === 'deactivated' && 'Deactivated',
  leading: <InitialsAvatar name={member.displayName} color={member.color} />,
});
