import {FlashList} from '@shopify/flash-list';
import {useCallback, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Divider from './Divider';
import SectionHeading from './SectionHeading';
import {useOpenRecordIds} from '../src/hooks/useOpenRecordIds';
import {usePullToRefresh} from '../src/hooks/usePullToRefresh';
import {CONTENT_COLUMN, RADIUS, SIZE, SPACING} from '../src/theme/scales';
import {useThemedStyles} from '../src/theme/useThemedStyles';

const buildEntries = (items, getGroupTitle) => {
  const groupTitles = items.map(getGroupTitle);
  return items.map((item, index) => ({
    item,
    groupTitle: groupTitles[index],
    isFirst: index === 0 || groupTitles[index - 1] !== groupTitles[index],
    isLast: index === items.length - 1 || groupTitles[index + 1] !== groupTitles[index],
  }));
};

const getEmptyTitle = () => '';

/**
 * The virtualized form of SectionHeading and RowGroup. Consecutive `items` with the same `getGroupTitle(item)` share
 * a card. Each item has an `id`. Other props go to FlashList.
 */
const GroupedList = ({items, getGroupTitle = getEmptyTitle, renderRow, header, onRefresh, ...listProps}) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const entries = useMemo(() => buildEntries(items, getGroupTitle), [items, getGroupTitle]);

  const openRecordIds = useOpenRecordIds();
  // FlashList renders every row again when this function changes.
  const renderEntry = useCallback(
    ({item: {item, groupTitle, isFirst, isLast}}) => {
      // The note editor is addressed by the note's appointment.
      const isOpen = openRecordIds.includes(item.id) || openRecordIds.includes(item.appointmentId);
      return (
        <View style={[styles.column, isFirst && styles.groupStart]}>
          {isFirst && groupTitle ? <SectionHeading title={groupTitle} /> : null}
          <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow, isOpen && styles.openRow]}>
            {!isFirst && <Divider />}
            {renderRow(item)}
          </View>
        </View>
      );
    },
    [openRecordIds, renderRow, styles],
  );

  return (
    <FlashList
      data={entries}
      keyExtractor={entry => entry.item.id}
      renderItem={renderEntry}
      ListHeaderComponent={header ? <View style={[styles.column, styles.groupStart]}>{header}</View> : null}
      contentContainerStyle={{paddingBottom: insets.bottom + SIZE.floatingButton + SPACING.xxl}}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      {...(onRefresh && refreshProps)}
      {...listProps}
    />
  );
};

const createStyles = colors =>
  StyleSheet.create({
    column: CONTENT_COLUMN,
    groupStart: {gap: SPACING.lg, paddingTop: SPACING.lg},
    row: {
      paddingHorizontal: SPACING.card,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    openRow: {backgroundColor: colors.primaryContainer},
    firstRow: {borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
    lastRow: {borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card},
  });

export default GroupedList;
