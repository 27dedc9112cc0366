import {useEffect, useRef, useState} from 'react';
import {useController, useFormState} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import TemplatePreview from './TemplatePreview';
import TextField from '../../components/forms/TextField';
import Pill from '../../components/Pill';
import SegmentedControl from '../../components/SegmentedControl';
import Touchable from '../../components/Touchable';
import {SIZE, SPACING} from '../../src/theme/scales';
import {formatSnakeCase} from '../../src/utils/text';

const TEMPLATE_OPTIONS = [
  {value: 'emailReminder', label: 'Email', fieldLabel: 'Email reminder wording'},
  {value: 'smsReminder', label: 'Text', fieldLabel: 'Text reminder wording', isSms: true},
  {value: 'confirmation', label: 'Confirmation', fieldLabel: 'Confirmation email wording'},
];

const TemplateField = ({control, option, placeholderExamples}) => {
  const {field, fieldState} = useController({control, name: `templates.${option.value}`});
  const selectionRef = useRef(null);

  const insertPlaceholder = name => {
    const {start, end} = selectionRef.current ?? {start: field.value.length, end: field.value.length};
    const textBeforeCursor = `${field.value.slice(0, start)}{${name}}`;
    selectionRef.current = {start: textBeforeCursor.length, end: textBeforeCursor.length};
    field.onChange(textBeforeCursor + field.value.slice(end));
  };

  return (
    <>
      <TemplatePreview template={field.value} placeholderExamples={placeholderExamples} isSms={option.isSms} />
      <TextField
        ref={field.ref}
        label={option.fieldLabel}
        type="multiline"
        rows={5}
        value={field.value}
        onChangeText={field.onChange}
        onSelectionChange={event => {
          selectionRef.current = event.nativeEvent.selection;
        }}
        hint="Tap a detail to insert it. We fill it in for each client."
        errorText={fieldState.error?.message}
      />
      <View style={styles.chips}>
        {Object.keys(placeholderExamples).map(name => (
          <Touchable
            key={name}
            aria-label={`Insert ${formatSnakeCase(name)}`}
            onPress={() => insertPlaceholder(name)}
            style={styles.chip}>
            <Pill icon="plus" label={formatSnakeCase(name)} />
          </Touchable>
        ))}
      </View>
    </>
  );
};

/** Edits the form's `templates`, one at a time. */
const TemplateEditor = ({control, placeholderExamples, isSmsAvailable}) => {
  const [templateName, setTemplateName] = useState(TEMPLATE_OPTIONS[0].value);
  const {errors, submitCount} = useFormState({control});
  const [invalidTemplateName] = Object.keys(errors.templates ?? {});

  useEffect(() => {
    if (invalidTemplateName) {
      setTemplateName(invalidTemplateName);
    }
  }, [invalidTemplateName, submitCount]);

  return (
    <>
      <SegmentedControl
        label="Message to edit"
        options={TEMPLATE_OPTIONS.filter(option => isSmsAvailable || !option.isSms)}
        value={templateName}
        onChange={setTemplateName}
      />
      <TemplateField
        key={templateName}
        control={control}
        option={TEMPLATE_OPTIONS.find(option => option.value === templateName)}
        placeholderExamples={placeholderExamples}
      />
    </>
  );
};

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginTop: -SPACING.sm},
  chip: {justifyContent: 'center', minHeight: SIZE.touchTarget},
});

export default TemplateEditor;
