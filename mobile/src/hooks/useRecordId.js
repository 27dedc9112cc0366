import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';

/** Returns `existingId`, or an id that is generated once, so that a repeated save cannot create a second record. */
export const useRecordId = existingId => {
  const [generatedId] = useState(() => generateUuid());
  return existingId ?? generatedId;
};
