import moment from 'moment-timezone';

import Pill from '../../components/Pill';

const PILLS_BY_STATUS = {
  active: {label: 'Active', tone: 'success'},
  invited: {label: 'Invited', tone: 'warning'},
  deactivated: {label: 'Deactivated', tone: 'neutral'},
};

const MemberStatusPill = ({member}) =>
  member.inviteExpiresAt && moment().isAfter(member.inviteExpiresAt) ? (
    <Pill label="Invite expired" tone="error" />
  ) : (
    <Pill {...PILLS_BY_STATUS[member.status]} />
  );

export default MemberStatusPill;
