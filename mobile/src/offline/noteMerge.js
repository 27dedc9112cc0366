const SECTION_NAMES = ['subjective', 'objective', 'assessment', 'plan'];

const containsText = (text = '', part = '') => text.includes(part.trim());

const mergeText = (storedText, draftText = '') => {
  if (containsText(draftText, storedText)) {
    return draftText;
  }
  return containsText(storedText, draftText) ? storedText : `${storedText}\n\n${draftText}`;
};

/** Returns the fields of a note that keeps the text of both `storedNote` and `draft`, at the stored version. */
export const mergeNoteDraft = (storedNote, draft) => ({
  ...Object.fromEntries(SECTION_NAMES.map(name => [name, mergeText(storedNote[name], draft[name])])),
  bodyAreas: [...new Set([...storedNote.bodyAreas, ...(draft.bodyAreas ?? [])])],
  pressure: draft.pressure ?? storedNote.pressure,
  version: storedNote.version,
});

/** Whether `draft` is for the same appointment as `otherDraft` and has all of its text. */
export const containsNoteText = (draft, otherDraft) =>
  draft.appointmentId === otherDraft.appointmentId &&
  SECTION_NAMES.every(name => containsText(draft[name], otherDraft[name]));
