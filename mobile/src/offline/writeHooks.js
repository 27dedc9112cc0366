import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {api} from '../api/generated/endpoints';

/**
 * The writes that work offline. Each hook returns `(recordId, body) => Promise<record>`, which rejects with an
 * ApiError when the server refuses the write.
 */
const useWrite = (endpointName, idArgumentName, bodyArgumentName) => {
  const dispatch = useDispatch();
  return useCallback(
    (recordId, body) =>
      dispatch(api.endpoints[endpointName].initiate({[idArgumentName]: recordId, [bodyArgumentName]: body})).unwrap(),
    [dispatch, endpointName, idArgumentName, bodyArgumentName],
  );
};

export const useSaveAppointment = () => useWrite('upsertAppointment', 'appointmentId', 'appointmentUpsert');

export const useSaveAppointmentStatus = () => useWrite('updateAppointmentStatus', 'appointmentId', 'statusUpdate');

export const useCreateClient = () => useWrite('upsertClient', 'clientId', 'clientUpsert');

export const useSaveNoteDraft = () => useWrite('upsertSoapNote', 'noteId', 'soapNoteUpsert');
