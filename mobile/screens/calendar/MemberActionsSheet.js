import {useNavigation} from '@react-navigation/native';

import ActionSheet from '../../components/overlays/ActionSheet';
import {formatCalendarDate} from '../../src/utils/dateFormats';

const MemberActionsSheet = ({member, localDate, onClose}) => {
  const {navigate} = useNavigation();
  const memberId = member.id;

  const activeMemberActions = [
    {
      icon: 'thermometer',
      tone: 'warning',
      title: 'Mark out sick',
      subtitle: `Block ${formatCalendarDate(localDate)} and sort out its appointments`,
      onPress: () => navigate('TimeOffForm', {memberId, date: localDate, preset: 'sickDay'}),
    },
    {
      icon: 'calendar-remove-outline',
      title: 'Add time off',
      subtitle: 'A break, a course or a vacation',
      onPress: () => navigate('TimeOffForm', {memberId, date: localDate}),
    },
    {
      icon: 'clock-outline',
      title: 'Availability',
      subtitle: 'Weekly hours and planned time off',
      onPress: () => navigate('Availability', {memberId}),
    },
  ];
  const deactivatedMemberActions = [
    {
      icon: 'account-switch-outline',
      title: 'Reassign future appointments',
      onPress: () => navigate('Reassignment', {memberId}),
    },
  ];

  return (
    <ActionSheet
      isOpen
      title={member.displayName}
      actions={member.status === 'active' ? activeMemberActions : deactivatedMemberActions}
      onClose={onClose}
    />
  );
};

export default MemberActionsSheet;
