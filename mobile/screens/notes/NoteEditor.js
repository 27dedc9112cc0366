import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import BodyAreaCard from './BodyAreaCard';
import DeleteDraftButton from './DeleteDraftButton';
import {EMPTY_CONTENT, listEqualFields, pickContent, PRESSURE_OPTIONS, SECTIONS} from './noteContent';
import NoteRecord from './NoteRecord';
import NoteSection from './NoteSection';
import NoteStatusPill from './NoteStatusPill';
import SaveStatus from './SaveStatus';
import SessionHeading from './SessionHeading';
import SignNoteButton from './SignNoteButton';
import {useNoteDraft} from './useNoteDraft';
import Banner from '../../components/Banner';
import LinkButton from '../../components/LinkButton';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeading from '../../components/SectionHeading';
import SegmentedControl from '../../components/SegmentedControl';
import {getErrorText} from '../../src/api/apiErrors';
import {useIsWideLayout} from '../../src/hooks/useIsWideLayout';
import {useSession} from '../../src/hooks/useSession';
import {SPACING} from '../../src/theme/scales';
import {formatShortDate} from '../../src/utils/dateFormats';

const ContentFields = ({content, onChange}) => {
  // A stable callback keeps the figures from rendering on each keystroke.
  const setBodyAreas = useCallback(bodyAreas => onChange({bodyAreas}), [onChange]);
  return (
    <>
      <BodyAreaCard areas={content.bodyAreas} onChange={setBodyAreas} />
      <SectionHeading title="Pressure" />
      <SegmentedControl
        label="Pressure"
        options={PRESSURE_OPTIONS}
        value={content.pressure}
        onChange={pressure => onChange({pressure: pressure === content.pressure ? null : pressure})}
      />
      {SECTIONS.map(section => (
        <NoteSection key={section.name} section={section} text={content[section.name]} onChange={onChange} />
      ))}
    </>
  );
};

/** The member's own draft. `note` is undefined until it is first saved. `children` go under the heading. */
const NoteEditor = ({appointmentId, session, note, previousNote, onSigned, children}) => {
  const {timeZone} = useSession().business;
  const isWideLayout = useIsWideLayout();
  const draft = useNoteDraft({appointmentId, clientId: session.clientId}, note);
  const [copiedNote, setCopiedNote] = useState(null);
  const emptyFieldNames = listEqualFields(draft.content, EMPTY_CONTENT);

  const copyPreviousNote = () => {
    draft.editContent(pickContent(previousNote, emptyFieldNames));
    setCopiedNote(previousNote);
  };

  return (
    <ScreenLayout
      header={<ScreenHeader title="SOAP note" actions={draft.saveStatus && <SaveStatus status={draft.saveStatus} />} />}
      footer={
        <>
          {draft.saveError && (
            <Banner
              tone="error"
              icon="refresh"
              title="Tap to save again."
              text={getErrorText(draft.saveError)}
              onPress={draft.flushEdits}
            />
          )}
          <SignNoteButton draft={draft} onSigned={onSigned} />
        </>
      }>
      <View style={styles.columns}>
        <View style={styles.column}>
          <SessionHeading session={session}>
            {previousNote && !copiedNote && emptyFieldNames.length > 0 && (
              <LinkButton icon="content-copy" label="Copy last" onPress={copyPreviousNote} />
            )}
          </SessionHeading>
          {children}
          {copiedNote && (
            <Banner
              tone="info"
              icon="content-copy"
              title={`Copied from ${formatShortDate(copiedNote.startsAt, timeZone)}.`}
              text="Update what has changed."
            />
          )}
          <ContentFields content={draft.content} onChange={draft.editContent} />
          {note && <DeleteDraftButton draft={draft} clientName={session.clientName} />}
        </View>
        {isWideLayout && previousNote && (
          <View style={styles.column}>
            <SessionHeading session={previousNote} title="Previous note">
              <NoteStatusPill note={previousNote} />
            </SessionHeading>
            <NoteRecord note={previousNote} />
          </View>
        )}
      </View>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: SPACING.xl},
  column: {flex: 1, gap: SPACING.md},
});

export default NoteEditor;
