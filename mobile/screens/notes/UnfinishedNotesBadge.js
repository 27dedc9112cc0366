import CountBadge from '../../components/CountBadge';
import {useGetSoapNoteCountsQuery} from '../../src/api/generated/endpoints';
import {useSession} from '../../src/hooks/useSession';

/** Counts the member's own drafts and completed sessions without a note. */
const UnfinishedNotesBadge = () => {
  const {data: counts} = useGetSoapNoteCountsQuery({memberId: useSession().memberId});
  return <CountBadge count={counts && counts.unwrittenCount + counts.draftCount} />;
};

export default UnfinishedNotesBadge;
