import {useState} from 'react';

import MoveVisitSheet from './MoveVisitSheet';
import VisitRow from './VisitRow';
import Banner from '../../../components/Banner';
import LinkButton from '../../../components/LinkButton';
import RowGroup from '../../../components/RowGroup';
import SectionHeading from '../../../components/SectionHeading';
import SkeletonList from '../../../components/SkeletonList';
import {getErrorText} from '../../../src/api/apiErrors';
import {formatCount, joinDetails} from '../../../src/utils/text';

const COLLAPSED_VISIT_COUNT = 6;

const isListedWhileCollapsed = (visit, index, visits) =>
  index < COLLAPSED_VISIT_COUNT ||
  index === visits.length - 1 ||
  visit.conflicts.length > 0 ||
  visit.isMoved ||
  visit.isSkipped;

/** The visits of `seriesPlan`. Each one with a conflict can be moved or skipped. */
const SeriesPreview = ({seriesPlan, serviceId, members, isNew}) => {
  const {previewQuery, visits, conflictingVisits, adjustVisits} = seriesPlan;
  const [isExpanded, setIsExpanded] = useState(false);
  const [visitToMove, setVisitToMove] = useState(null);
  const listedVisits = isExpanded ? visits : visits.filter(isListedWhileCollapsed);
  const conflictText = conflictingVisits.length > 0 && formatCount(conflictingVisits.length, 'conflict');

  return (
    <>
      <SectionHeading title={joinDetails('Dates', conflictText)} />
      {previewQuery.isError && (
        <Banner
          tone="error"
          icon="refresh"
          title="The dates weren’t checked."
          text={getErrorText(previewQuery.error)}
          onPress={previewQuery.refetch}
        />
      )}
      {previewQuery.isLoading && <SkeletonList rowCount={3} />}
      {visits.length > 0 && (
        <RowGroup>
          {listedVisits.map(visit => (
            <VisitRow
              key={visit.seriesIndex}
              visit={visit}
              memberName={members.find(member => member.id === visit.memberId)?.displayName ?? ''}
              isNew={isNew}
              onMove={() => setVisitToMove(visit)}
              onSkip={() => adjustVisits([visit], null)}
              onRestore={() => adjustVisits([visit], undefined)}
            />
          ))}
          {listedVisits.length < visits.length && (
            <LinkButton label={`Show all ${visits.length} dates`} onPress={() => setIsExpanded(true)} />
          )}
        </RowGroup>
      )}
      {visitToMove && (
        <MoveVisitSheet
          visit={visitToMove}
          serviceId={serviceId}
          onClose={() => setVisitToMove(null)}
          onMove={startsAt => adjustVisits([visitToMove], startsAt)}
        />
      )}
    </>
  );
};

export default SeriesPreview;
