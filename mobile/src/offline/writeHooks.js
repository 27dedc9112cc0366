import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {v4 as generateUuid} from 'uuid';

import {submitWrite} from './submitWrite';

/**
 * The writes that work offline. Each hook returns `(recordId, body) => Promise<record>`, which rejects with an
 * ApiError when the server refuses the write. A record that is still queued has `isPendingSync`.
 */
const useWrite = kind => {
  const dispatch = useDispatch();
  const memberId = useSelector(state => state.session.memberId);
  const [writerId] = useState(() => generateUuid());
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useCallback(
    (recordId, body) =>
      dispatch(submitWrite({memberId, writerId, kind, recordId, body, isWriterMounted: () => isMountedRef.current})),
    [dispatch, memberId, writerId, kind],
  );
};

export const useSaveAppointment = () => useWrite('appointment');

export const useSaveAppointmentStatus = () => useWrite('status');

export const useCreateClient = () => useWrite('client');

export const useSaveNoteDraft = () => useWrite('note');
