import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import ChoiceChip from '../../../components/ChoiceChip';
import Columns from '../../../components/Columns';
import LinkButton from '../../../components/LinkButton';
import ListRow from '../../../components/ListRow';
import SectionHeading from '../../../components/SectionHeading';
import {SPACING} from '../../../src/theme/scales';
import {joinFullName} from '../../../src/utils/names';
import ExpandableRows from '../ExpandableRows';

const ANSWERS = [
  {isDistinctClient: true, label: 'Separate people'},
  {isDistinctClient: false, label: 'Same person'},
];

/** Asks about each duplicate with another first name. `onChange` receives `rows` with the answers set. */
const DistinctClientQuestions = ({rows, report, isDisabled, onChange}) => {
  const questions = report.duplicateRows.filter(duplicate => duplicate.hasDifferentName);

  const answerQuestions = (answeredQuestions, isDistinctClient) => {
    const rowIndexes = new Set(answeredQuestions.map(question => question.rowIndex));
    onChange(rows.map((row, rowIndex) => (rowIndexes.has(rowIndex) ? {...row, isDistinctClient} : row)));
  };

  const renderQuestion = question => {
    const row = rows[question.rowIndex];
    const title = `${joinFullName(row)} and ${question.existingName}`;
    return (
      <View key={question.rowIndex} style={styles.question}>
        <ListRow title={title} subtitle={`Line ${row.lineNumber} · Both use ${row[question.matchedField]}`} />
        <Columns role="radiogroup" aria-label={title}>
          {ANSWERS.map(({isDistinctClient, label}) => (
            <ChoiceChip
              key={label}
              label={label}
              isSelected={row.isDistinctClient === isDistinctClient}
              isDisabled={isDisabled}
              onPress={() => answerQuestions([question], isDistinctClient)}
            />
          ))}
        </Columns>
      </View>
    );
  };

  return questions.length > 0 ? (
    <>
      <SectionHeading title="Are these separate people?" />
      <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.explanation}>
        Families often share an email or phone. A row you don’t answer is skipped.
      </AppText>
      {questions.length > 1 && (
        <LinkButton
          icon="check-all"
          label={`All ${questions.length} are separate people`}
          isLeading
          isDisabled={isDisabled}
          onPress={() => answerQuestions(questions, true)}
        />
      )}
      <ExpandableRows items={questions} renderRow={renderQuestion} />
    </>
  ) : null;
};

const styles = StyleSheet.create({
  explanation: {marginHorizontal: SPACING.xs},
  question: {paddingBottom: SPACING.card},
});

export default DistinctClientQuestions;
