import InviteFormScreen from '../../screens/staff/InviteFormScreen';
import MemberFormScreen from '../../screens/staff/MemberFormScreen';
import MemberScreen from '../../screens/staff/MemberScreen';
import StaffScreen from '../../screens/staff/StaffScreen';

export const STAFF_ROUTES = [
  {kind: 'detail', name: 'Staff', component: StaffScreen, path: 'staff'},
  {kind: 'detail', name: 'Member', component: MemberScreen, path: 'staff/:memberId'},
  {kind: 'modal', name: 'InviteForm', component: InviteFormScreen, path: 'invite-form'},
  {kind: 'modal', name: 'MemberForm', component: MemberFormScreen, path: 'member-form/:memberId'},
];
