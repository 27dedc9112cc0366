import {selectOperations, selectPendingOperations} from './queueSelectors';
import {isSynced} from './queueSlice';

const SECTION_NAMES = ['subjective', 'objective', 'assessment', 'plan'];

const hasEqualText = (left, right) => Boolean(left && right) && SECTION_NAMES.every(name => left[name] === right[name]);

// An editor that was told of a refusal saves again from the same base. A reopened editor does too, but without the text.
const continuesOperation = ({baseContent}, writerId, operation) =>
  hasEqualText(baseContent, operation.body) ||
  (writerId === operation.writerId && hasEqualText(baseContent, operation.body.baseContent));

/**
 * Folds the unsynced drafts that `draft` continues into it, so that autosave does not grow the queue. Returns the
 * combined `body`, which has the earliest baseContent for the server's merge, and the `replacedIds` of the operations.
 */
export const combineDrafts = (state, noteId, draft, writerId) => {
  // The server may already have applied the first pending operation, so it has to be sent again as it is.
  const [sentOperation] = selectPendingOperations(state, noteId);
  const earlierOperations = selectOperations(state).filter(other => other.recordId === noteId && !isSynced(other));
  const replacedIds = [];
  let body = draft;
  for (const operation of earlierOperations.reverse()) {
    if (operation === sentOperation || !continuesOperation(body, writerId, operation)) {
      break;
    }
    replacedIds.push(operation.id);
    body = {...draft, baseContent: operation.body.baseContent};
  }
  return {body, replacedIds};
};
