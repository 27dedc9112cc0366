import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import ChoiceChip from '../../../components/ChoiceChip';
import InitialsAvatar from '../../../components/InitialsAvatar';
import Row from '../../../components/Row';
import {useSession} from '../../../src/hooks/useSession';
import {SPACING} from '../../../src/theme/scales';
import {formatClockTime, formatRelativeDateTime} from '../../../src/utils/dateFormats';
import ChipGrid from '../ChipGrid';
import {listSuggestedStarts} from '../suggestedStarts';

/** The free `starts` of `member` on one date. */
const MemberOpenings = ({member, starts, onSelect}) => {
  const {timeZone} = useSession().business;
  const [isExpanded, setIsExpanded] = useState(false);
  const listedStarts = isExpanded ? starts : listSuggestedStarts(starts);
  const hiddenCount = starts.length - listedStarts.length;

  return (
    <View style={styles.openings}>
      <Row>
        <InitialsAvatar name={member.displayName} color={member.color} size={26} />
        <AppText variant="titleSmall" style={styles.name}>
          {member.displayName}
        </AppText>
      </Row>
      <ChipGrid>
        {listedStarts.map(start => (
          <ChoiceChip
            role="button"
            key={start}
            aria-label={`${formatRelativeDateTime(start, timeZone)} with ${member.displayName}`}
            label={formatClockTime(start, timeZone)}
            onPress={() => onSelect(start)}
          />
        ))}
        {hiddenCount > 0 && (
          <ChoiceChip role="button" label={`+${hiddenCount} more`} onPress={() => setIsExpanded(true)} />
        )}
      </ChipGrid>
    </View>
  );
};

const styles = StyleSheet.create({
  openings: {gap: SPACING.md, paddingVertical: SPACING.card},
  name: {flex: 1},
});

export default MemberOpenings;
