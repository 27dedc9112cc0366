import {describeConflicts, formatColleagueOpening} from './conflictTexts';
import Banner from '../../components/Banner';
import {useSession} from '../../src/hooks/useSession';

/** Explains the `slotCheck` of a session with `memberName` at `startsAt`. It renders nothing for a free slot. */
const ConflictBanner = ({slotCheck: {conflicts, colleagueOpening}, memberName, startsAt}) => {
  const {timeZone} = useSession().business;
  if (conflicts.length === 0) {
    return null;
  }
  const {title, text} = describeConflicts(conflicts, {memberName, startsAt}, timeZone);
  const colleagueText = colleagueOpening ? formatColleagueOpening(colleagueOpening, startsAt, timeZone) : '';
  return <Banner tone="error" icon="calendar-alert" title={title} text={`${text} ${colleagueText}`.trim()} />;
};

export default ConflictBanner;
