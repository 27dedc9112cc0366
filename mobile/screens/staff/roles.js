/** The ListRow props that describe each role. */
export const ROLES = {
  owner: {icon: 'crown-outline', title: 'Owner', subtitle: 'Everything, including billing and deleting the practice.'},
  full: {
    icon: 'shield-check-outline',
    title: 'Full access',
    subtitle: 'Everyone’s calendar, clients and notes, and all settings except billing.',
  },
  partial: {
    icon: 'shield-account-outline',
    title: 'Partial access',
    subtitle: 'Own appointments, clients, notes and hours only.',
  },
};
