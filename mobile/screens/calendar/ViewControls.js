import {memo} from 'react';
import {StyleSheet} from 'react-native';

import StaffFilter from './StaffFilter';
import Row from '../../components/Row';
import SegmentedControl from '../../components/SegmentedControl';
import {SPACING} from '../../src/theme/scales';

const VIEW_OPTIONS = [
  {value: 'day', label: 'Day'},
  {value: 'week', label: 'Week'},
  {value: 'list', label: 'List'},
];

/** The choice of view, and the staff filter when there are several `members`. */
const ViewControls = ({view, onChangeView, members, selectedMember, onChangeMember}) => {
  const hasStaffFilter = members.length > 1;
  return (
    <Row style={styles.controls}>
      {hasStaffFilter && <StaffFilter members={members} selectedMember={selectedMember} onChange={onChangeMember} />}
      <SegmentedControl
        label="View"
        options={VIEW_OPTIONS}
        value={view}
        onChange={onChangeView}
        style={!hasStaffFilter && styles.wideControl}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  controls: {justifyContent: 'space-between', marginTop: -SPACING.sm, marginBottom: -SPACING.xs},
  wideControl: {flex: 1, maxWidth: 420},
});

export default memo(ViewControls);
