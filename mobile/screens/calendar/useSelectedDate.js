import moment from 'moment-timezone';
import {useCallback, useState} from 'react';

const parseDateParam = params => (moment.utc(params?.date ?? '', 'YYYY-MM-DD', true).isValid() ? params.date : null);

/** Like `useState` for the calendar's date. New route `params` replace it, and today advances at midnight. */
export const useSelectedDate = (params, today) => {
  const [selection, setSelection] = useState({params, localDate: parseDateParam(params)});
  const requestedDate = selection.params === params ? null : parseDateParam(params);
  const selectDate = useCallback(
    localDate => setSelection({params, localDate: localDate === today ? null : localDate}),
    [params, today],
  );
  return [requestedDate ?? selection.localDate ?? today, selectDate];
};
