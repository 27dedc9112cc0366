import InitialsAvatar from './InitialsAvatar';

/** Returns the OptionSheet option that selects `member`. */
export const buildMemberOption = member => ({
  value: member.id,
  label: member.displayName,
  subtitle: member.status === 'deactivated' && 'Deactivated',
  leading: <InitialsAvatar name={member.displayName} color={member.color} />,
});
