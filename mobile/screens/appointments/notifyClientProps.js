/** The props of the switch that turns off the client's message for one save. */
export const NOTIFY_CLIENT_PROPS = {
  icon: 'email-outline',
  title: 'Tell the client',
  subtitle: 'By email, if you have their address',
};
