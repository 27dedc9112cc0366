import {ScrollView, StyleSheet} from 'react-native';

import CalendarActionsProvider from './CalendarActionsProvider';
import CalendarFallback from './CalendarFallback';
import CalendarHeader from './CalendarHeader';
import DayView from './DayView';
import DayList from './list/DayList';
import ReassignmentBanner from './ReassignmentBanner';
import SetupChecklist from './SetupChecklist';
import TodayButton from './TodayButton';
import {useCalendarWeek} from './useCalendarWeek';
import {useClock} from './useClock';
import {useSelectedDate} from './useSelectedDate';
import ViewControls from './ViewControls';
import WeekGrid from './WeekGrid';
import WeekRoster from './WeekRoster';
import FloatingAddButton from '../../components/FloatingAddButton';
import ScreenLayout from '../../components/ScreenLayout';
import {useIsWideLayout} from '../../src/hooks/useIsWideLayout';
import {usePreference} from '../../src/hooks/usePreference';
import {usePullToRefresh} from '../../src/hooks/usePullToRefresh';
import {useSession} from '../../src/hooks/useSession';
import {SIZE} from '../../src/theme/scales';
import {addDays, getWeekStart} from '../../src/utils/dates';

const selectViewComponent = (view, memberCount, isWideLayout) => {
  if (view === 'week') {
    return memberCount > 1 && !isWideLayout ? WeekRoster : WeekGrid;
  }
  return view === 'list' ? DayList : DayView;
};

const CalendarContent = ({view, week, ...viewProps}) => {
  const isOwner = useSession().member.role === 'owner';
  const ViewComponent = selectViewComponent(view, week.members.length, useIsWideLayout());
  return (
    <>
      {isOwner && week.appointments.length === 0 && <SetupChecklist hasWorkHours={week.availability.length > 0} />}
      <ReassignmentBanner week={week} nowMs={viewProps.clock.nowMs} />
      <ViewComponent week={week} {...viewProps} />
    </>
  );
};

const CalendarScreen = ({navigation, route}) => {
  const clock = useClock(useSession().business.timeZone);
  const [localDate, selectDate] = useSelectedDate(route.params, clock.today);
  const [view, setView] = usePreference('calendarView', 'day');
  const [selectedMemberId, setSelectedMemberId] = usePreference('calendarMemberId', null);
  const {queries, week, selectableMembers, selectedMember} = useCalendarWeek(localDate, selectedMemberId);
  const refreshProps = usePullToRefresh(() => Promise.all(queries.map(query => query.refetch())));

  const isWeekView = view === 'week';
  const isTodayVisible = isWeekView ? getWeekStart(localDate) === getWeekStart(clock.today) : localDate === clock.today;
  const changePage = direction => selectDate(addDays(localDate, direction * (isWeekView ? 7 : 1)));
  const openDay = date => {
    selectDate(date);
    setView('day');
  };
  const addAppointment = () => navigation.navigate('AppointmentForm', {date: localDate, memberId: selectedMember?.id});

  const controls = (
    <ViewControls
      view={view}
      onChangeView={setView}
      members={selectableMembers}
      selectedMember={selectedMember}
      onChangeMember={setSelectedMemberId}
    />
  );

  return (
    <ScreenLayout
      isScrollable={false}
      offlineSubject="your calendar"
      header={
        <CalendarHeader
          localDate={localDate}
          today={clock.today}
          onChangeDate={selectDate}
          hasWeekStrip={!isWeekView}
          controls={controls}
        />
      }
      floatingButton={<FloatingAddButton label="New appointment" onPress={addAppointment} />}>
      <CalendarActionsProvider localDate={localDate}>
        {week ? (
          <CalendarContent
            view={view}
            week={week}
            localDate={localDate}
            clock={clock}
            refreshProps={refreshProps}
            onSwipe={changePage}
            onOpenDay={openDay}
          />
        ) : (
          <ScrollView contentContainerStyle={styles.fallback}>
            <CalendarFallback queries={queries} isList={view === 'list'} />
          </ScrollView>
        )}
      </CalendarActionsProvider>
      {!isTodayVisible && <TodayButton today={clock.today} onSelectDate={selectDate} />}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  fallback: {flexGrow: 1, paddingBottom: SIZE.floatingButton},
});

export default CalendarScreen;
