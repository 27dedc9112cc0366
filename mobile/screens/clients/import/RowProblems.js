import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import SectionHeading from '../../../components/SectionHeading';
import {joinFullName} from '../../../src/utils/names';
import {joinDetails} from '../../../src/utils/text';
import ExpandableRows from '../ExpandableRows';

const ProblemList = ({title, icon, tone, problems, rows}) => {
  const renderProblem = ({rowIndex, reason}) => (
    <ListRow
      key={rowIndex}
      leading={<IconTile icon={icon} tone={tone} />}
      title={joinDetails(`Line ${rows[rowIndex].lineNumber}`, joinFullName(rows[rowIndex]))}
      subtitle={reason}
    />
  );

  return problems.length > 0 ? (
    <>
      <SectionHeading title={title} />
      <ExpandableRows items={problems} renderRow={renderProblem} />
    </>
  ) : null;
};

/** The failed rows and the unusable values of `report`, each with its line in the file. */
const RowProblems = ({rows, report, failureTitle}) => (
  <>
    <ProblemList
      title={failureTitle}
      icon="close-circle-outline"
      tone="error"
      problems={report.failedRows}
      rows={rows}
    />
    <ProblemList
      title="Kept in the client’s notes"
      icon="alert-outline"
      tone="warning"
      problems={report.warningRows}
      rows={rows}
    />
  </>
);

export default RowProblems;
