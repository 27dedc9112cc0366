import {ScrollView, StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Row from '../../components/Row';
import {SPACING} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';

const MIN_TABLE_WIDTH = 500;

const TableRow = ({cells, isHeader, isTotal}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <Row role="row" style={[styles.row, !isHeader && styles.bodyRow]}>
      {cells.map((text, index) => (
        <AppText
          key={index}
          role={isHeader ? 'columnheader' : 'cell'}
          variant={isHeader ? 'labelMedium' : 'bodyMedium'}
          color={isHeader ? 'onSurfaceMuted' : 'onSurface'}
          isBold={isTotal}
          isTabular
          style={index === 0 ? styles.nameCell : styles.numberCell}>
          {text}
        </AppText>
      ))}
    </Row>
  );
};

/** `rows` is `[{key, cells, isTotal}]`. The first column holds names, under `title`, and the others numbers. */
const ReportTable = ({title, columnLabels, rows}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <Card style={styles.card}>
      <ScrollView horizontal contentContainerStyle={styles.scrollContent}>
        <View role="table" aria-label={title} style={styles.table}>
          <TableRow isHeader cells={[title, ...columnLabels]} />
          {rows.map(({key, cells, isTotal}) => (
            <TableRow key={key} cells={cells} isTotal={isTotal} />
          ))}
        </View>
      </ScrollView>
    </Card>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    card: {paddingVertical: SPACING.xxs},
    scrollContent: {flexGrow: 1},
    table: {flexGrow: 1, width: MIN_TABLE_WIDTH},
    row: {paddingVertical: SPACING.md},
    bodyRow: {borderTopWidth: 1, borderTopColor: colors.outlineVariant},
    nameCell: {flex: 1.6},
    numberCell: {flex: 1, textAlign: 'right'},
  });

export default ReportTable;
