import {useListSoapNotesQuery} from '../../src/api/generated/endpoints';
import {FULL_PAGE} from '../../src/hooks/practiceQueries';

/** The client's notes, latest session first. */
export const useClientNotesQuery = clientId => useListSoapNotesQuery({clientId, ...FULL_PAGE}, {skip: !clientId});

/** Returns the note of the last session before `startsAt`. `notes` are ordered latest first. */
export const findPreviousNote = (notes, startsAt) =>
  notes.find(note => Date.parse(note.startsAt) < Date.parse(startsAt));
