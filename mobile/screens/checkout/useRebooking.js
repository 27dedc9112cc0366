import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';

import {useSaveAppointment} from '../../src/offline/writeHooks';

/**
 * Returns `[rebooking, bookNextVisit(startsAt)]`. `rebooking` is null, then `{startsAt}`, and then gains `nextVisit`
 * or `error`. bookNextVisit never rejects, so that its failure cannot be mistaken for a failed payment.
 */
export const useRebooking = ({clientId, serviceId, memberId, durationMin}) => {
  const saveAppointment = useSaveAppointment();
  const [rebooking, setRebooking] = useState(null);

  const bookNextVisit = async startsAt => {
    setRebooking({startsAt});
    try {
      const appointmentUpsert = {clientId, serviceId, memberId, durationMin, startsAt, source: 'walk_in', version: 0};
      setRebooking({startsAt, nextVisit: await saveAppointment(generateUuid(), appointmentUpsert)});
    } catch (error) {
      setRebooking({startsAt, error});
    }
  };

  return [rebooking, bookNextVisit];
};
