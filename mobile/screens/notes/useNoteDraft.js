import {useEffect, useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useDispatch} from 'react-redux';
import {v5 as deriveUuid} from 'uuid';

import {createAutosaver} from './autosaver';
import {isContentEqual} from './noteContent';
import {api} from '../../src/api/generated/endpoints';
import {useSession} from '../../src/hooks/useSession';
import {subscribeToSyncStop} from '../../src/offline/syncContext';
import {useWaitForSync} from '../../src/offline/useWaitForSync';
import {useSaveNoteDraft} from '../../src/offline/writeHooks';

const getSaveStatus = ({content, baseContent, savedNote, saveCount, error}) => {
  if (error) {
    return 'failed';
  }
  if (saveCount > 0 || !isContentEqual(content, baseContent)) {
    return 'saving';
  }
  return savedNote && (savedNote.isPendingSync ? 'queued' : 'saved');
};

/** Edits the member's draft for the appointment. `note` is the fetched draft, or undefined while there is none. */
export const useNoteDraft = ({appointmentId, clientId}, note) => {
  const dispatch = useDispatch();
  const {member} = useSession();
  const saveNoteDraft = useSaveNoteDraft();
  const waitForSync = useWaitForSync();
  // Every device derives the same id, so two devices that start this note offline write to one record.
  const [noteId] = useState(() => note?.id ?? deriveUuid(`${appointmentId}/${member.id}`, deriveUuid.URL));
  const [autosaver] = useState(() =>
    createAutosaver(note, body => saveNoteDraft(noteId, {...body, appointmentId, clientId})),
  );
  const state = useSyncExternalStore(autosaver.subscribe, autosaver.getState);

  useEffect(() => {
    if (note) {
      autosaver.receiveNote(note);
    }
  }, [autosaver, note, state.saveCount]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', autosaver.flushEdits);
    const unsubscribe = dispatch(subscribeToSyncStop(autosaver.flushEdits));
    return () => {
      subscription.remove();
      unsubscribe();
      autosaver.flushEdits();
    };
  }, [autosaver, dispatch]);

  /** Resolves with the server's note once it has every edit, or rejects with an ApiError. */
  const syncDraft = async () => {
    await autosaver.flushEdits();
    const {error, savedNote} = autosaver.getState();
    if (error) {
      throw error;
    }
    await waitForSync(noteId);
    const request = api.endpoints.getSoapNote.initiate({noteId: savedNote.id}, {forceRefetch: true, subscribe: false});
    const storedNote = await dispatch(request).unwrap();
    autosaver.receiveNote(storedNote);
    // The request can join a refetch that started before the last save.
    return storedNote.version < savedNote.version ? savedNote : storedNote;
  };

  return {
    content: state.content,
    saveStatus: getSaveStatus(state),
    saveError: state.error,
    editContent: autosaver.editContent,
    flushEdits: autosaver.flushEdits,
    syncDraft,
  };
};
