import {describeConflicts, formatColleagueOpening} from './conflictTexts';
import Banner from '../../components/Banner';
import {useSession} from '../../src/hooks/useSession';
import {useShortenMemberName} from '../staff/useShortenMemberName';

/** Explains the `slotCheck` of a session with `memberName` at `startsAt`. It renders nothing for a free slot. */
const ConflictBanner = ({slotCheck: {conflicts, colleagueOpening}, memberName, startsAt}) => {
  const {timeZone} = useSession().business;
  const shortenMemberName = useShortenMemberName();
  if (conflicts.length === 0) {
    return null;
  }
  const {title, text} = describeConflicts(conflicts, {memberName, startsAt}, timeZone);
  const colleagueText = colleagueOpening
    ? formatColleagueOpening(
        shortenMemberName(colleagueOpening.memberName),
        colleagueOpening.startsAt,
        startsAt,
        timeZone,
      )
    : '';
  return <Banner tone="error" icon="calendar-alert" title={title} text={`${text} ${colleagueText}`.trim()} />;
};

export default ConflictBanner;
