import {useMemo} from 'react';

import {buildColumn} from './grid/columnLayout';
import TimeGrid from './grid/TimeGrid';
import {createElapsedScale} from './grid/timeScales';
import MemberButton from './MemberButton';
import {buildDaySchedules} from './schedules/daySchedules';

const HOUR_HEIGHT = 80;
const MIN_COLUMN_WIDTH = 100;

/** One day, with a column for each member. */
const DayView = ({week, localDate, clock, refreshProps, onSwipe}) => {
  const columns = useMemo(
    () => buildDaySchedules(week, localDate).map(schedule => buildColumn(schedule, createElapsedScale(schedule))),
    [week, localDate],
  );
  const renderHeader = columnWidth =>
    week.members.map(member => <MemberButton key={member.id} member={member} width={columnWidth} />);

  return (
    <TimeGrid
      columns={columns}
      hourHeight={HOUR_HEIGHT}
      minColumnWidth={MIN_COLUMN_WIDTH}
      renderHeader={renderHeader}
      clock={clock}
      refreshProps={refreshProps}
      onSwipe={onSwipe}
    />
  );
};

export default DayView;
