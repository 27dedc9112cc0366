import {EMPTY_CONTENT, isContentEqual, listEqualFields, pickContent} from './noteContent';

const AUTOSAVE_DELAY_MS = 1500;

/**
 * The store of one draft that is being edited. `note` is undefined for a new draft, and `saveDraft(body)` resolves
 * with the saved note. `baseContent` is the content of the last save: the server merges each edit relative to it.
 */
export const createAutosaver = (note, saveDraft) => {
  const initialContent = pickContent(note ?? EMPTY_CONTENT);
  const listeners = new Set();
  let state = {content: initialContent, baseContent: initialContent, savedNote: note, saveCount: 0, error: null};
  let timeoutId = null;
  let lastSave;

  const setState = changes => {
    state = {...state, ...changes};
    listeners.forEach(listener => listener());
  };

  /** Shows `savedNote`, which can hold another device's text, in each field that has no unsaved edit. */
  const adoptNote = savedNote => {
    const fieldNames = savedNote.isPendingSync ? [] : listEqualFields(state.content, state.baseContent);
    const fields = pickContent(savedNote, fieldNames);
    setState({savedNote, content: {...state.content, ...fields}, baseContent: {...state.baseContent, ...fields}});
  };

  const sendContent = async ({content, baseContent, savedNote}) => {
    setState({baseContent: content, saveCount: state.saveCount + 1, error: null});
    try {
      const result = await saveDraft({...content, baseContent, version: savedNote?.version ?? 0});
      // The result of an earlier save lacks the edits of a later one.
      if (state.baseContent === content) {
        adoptNote(result);
      }
    } catch (error) {
      setState({baseContent, error});
    }
    setState({saveCount: state.saveCount - 1});
  };

  /** Saves now, and resolves once the latest save has ended. A failure is reported as `error` in the state. */
  const flushEdits = () => {
    clearTimeout(timeoutId);
    timeoutId = null;
    if (!isContentEqual(state.content, state.baseContent)) {
      lastSave = sendContent(state);
    }
    return lastSave;
  };

  return {
    flushEdits,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    editContent(changes) {
      setState({content: {...state.content, ...changes}});
      // The timer is not restarted, so continuous typing is saved too.
      timeoutId ??= setTimeout(flushEdits, AUTOSAVE_DELAY_MS);
    },
    receiveNote(fetchedNote) {
      if (state.saveCount === 0 && fetchedNote.version > (state.savedNote?.version ?? 0)) {
        adoptNote(fetchedNote);
      }
    },
  };
};
