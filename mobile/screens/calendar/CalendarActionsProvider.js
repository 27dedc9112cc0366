import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';

import {CalendarActionsContext} from './calendarActionsContext';
import MemberActionsSheet from './MemberActionsSheet';
import MoveAppointmentSheet from '../appointments/MoveAppointmentSheet';

/** Provides what every view can do, and renders the sheets that those actions open. */
const CalendarActionsProvider = ({localDate, children}) => {
  const navigation = useNavigation();
  const [menuMember, setMenuMember] = useState(null);
  const [move, setMove] = useState(null);

  const actions = useMemo(
    () => ({
      bookSlot: slot => navigation.navigate('AppointmentForm', slot),
      openAppointment: appointment => navigation.navigate('AppointmentDetail', {appointmentId: appointment.id}),
      openTimeOff: timeOff => navigation.navigate('TimeOffForm', {timeOffId: timeOff.id}),
      openMemberMenu: setMenuMember,
      moveAppointment: setMove,
    }),
    [navigation],
  );

  return (
    <CalendarActionsContext value={actions}>
      {children}
      <MoveAppointmentSheet move={move} onClose={() => setMove(null)} />
      {menuMember && (
        <MemberActionsSheet member={menuMember} localDate={localDate} onClose={() => setMenuMember(null)} />
      )}
    </CalendarActionsContext>
  );
};

export default CalendarActionsProvider;
