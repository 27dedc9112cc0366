import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {useScrollReset} from '../../src/hooks/useScrollReset';
import {SPACING} from '../../src/theme/scales';
import ChoiceRow from '../ChoiceRow';
import EmptyState from '../EmptyState';
import SearchField from '../SearchField';
import BottomSheet from './BottomSheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 20;

const SearchableOptions = ({options, renderOption}) => {
  const [query, setQuery] = useState('');
  const listRef = useScrollReset(query);
  const matchingOptions = options.filter(({label}) => label.toLowerCase().includes(query.trim().toLowerCase()));

  return (
    <View style={styles.searchableOptions}>
      <SearchField label="Search" value={query} onChangeText={setQuery} />
      <FlatList
        ref={listRef}
        data={matchingOptions}
        keyExtractor={option => String(option.value)}
        renderItem={({item}) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="magnify" title="No matches" text="Try another spelling." />}
      />
    </View>
  );
};

/** Chooses one of `options`: `[{value, label}]`, each with any further ListRow props. */
const OptionSheet = ({options, value, onChange, onClose, ...sheetProps}) => {
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  const renderOption = ({value: optionValue, label, ...rowProps}) => (
    <ChoiceRow
      key={String(optionValue)}
      title={label}
      isSelected={optionValue === value}
      onPress={() => {
        onClose();
        onChange(optionValue);
      }}
      {...rowProps}
    />
  );

  return (
    <BottomSheet onClose={onClose} isScrollable={!isSearchable} {...sheetProps}>
      {isSearchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <View>{options.map(renderOption)}</View>
      )}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  searchableOptions: {flex: 1, paddingHorizontal: SPACING.page},
});

export default OptionSheet;
