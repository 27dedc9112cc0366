import {useDispatch} from 'react-redux';

import {api} from '../../src/api/generated/endpoints';
import {useSaveAppointment} from '../../src/offline/writeHooks';

/** Like useSaveAppointment. A 409 means that the screen was out of date, so it also refreshes the free times. */
export const useSaveCheckedAppointment = () => {
  const dispatch = useDispatch();
  const saveAppointment = useSaveAppointment();

  return async (appointmentId, appointmentUpsert) => {
    try {
      return await saveAppointment(appointmentId, appointmentUpsert);
    } catch (error) {
      if (error.status === 409) {
        dispatch(api.util.invalidateTags(['appointments']));
      }
      throw error;
    }
  };
};
