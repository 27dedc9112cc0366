import {StyleSheet, View} from 'react-native';

import LinkButton from '../../../components/LinkButton';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import {useSession} from '../../../src/hooks/useSession';
import {SPACING} from '../../../src/theme/scales';
import {formatClockTime, formatShortDate} from '../../../src/utils/dateFormats';
import {formatConflicts} from '../conflictTexts';

// The width of ListRow's icon and the gap after it.
const TEXT_INDENT = 46;

/** One visit of a series preview. Skipping omits a visit that `isNew`, and leaves an existing one unchanged. */
const VisitRow = ({visit, memberName, isNew, onMove, onSkip, onRestore}) => {
  const {timeZone} = useSession().business;
  const {startsAt, conflicts, isSkipped, isMoved} = visit;
  const dateText = formatShortDate(startsAt, timeZone, 'ddd, MMM D');
  const title = `${dateText}, ${formatClockTime(startsAt, timeZone)}`;
  const skipLabel = isNew ? 'Skip' : 'Leave as is';
  const undoButton = (isSkipped || isMoved) && (
    <LinkButton label="Undo" aria-label={`Undo: ${dateText}`} onPress={onRestore} />
  );

  if (isSkipped) {
    const subtitle = isNew ? 'Skipped' : 'Stays as it is';
    return <ListRow icon="debug-step-over" tone="neutral" title={title} subtitle={subtitle} trailing={undoButton} />;
  }
  if (conflicts.length === 0) {
    return <ListRow icon="check" tone="success" title={title} subtitle={isMoved && 'Moved'} trailing={undoButton} />;
  }
  return (
    <View>
      <ListRow
        icon="calendar-alert"
        tone="error"
        title={title}
        subtitle={formatConflicts(conflicts, {memberName, startsAt}, timeZone)}
      />
      <Row gap="xl" isWrapping style={styles.actions}>
        <LinkButton
          icon="calendar-arrow-right"
          label="Move"
          aria-label={`Move: ${dateText}`}
          isLeading
          onPress={onMove}
        />
        <LinkButton
          icon="debug-step-over"
          label={skipLabel}
          aria-label={`${skipLabel}: ${dateText}`}
          isLeading
          onPress={onSkip}
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {marginTop: -SPACING.md, marginLeft: TEXT_INDENT},
});

export default VisitRow;
