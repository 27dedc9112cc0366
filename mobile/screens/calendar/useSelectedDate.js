import moment from 'moment-timezone';
import {useCallback, useState} from 'react';

const parseDateParam = params => (moment.utc(params?.date ?? '', 'YYYY-MM-DD', true).isValid() ? params.date : null);

const resolveDate = (selection, params, today) =>
  (selection.params === params ? null : parseDateParam(params)) ?? selection.localDate ?? today;

/** Like `useState` for the calendar's date. New route `params` replace it, and today advances at midnight. */
export const useSelectedDate = (params, today) => {
  const [selection, setSelection] = useState(() => ({params, localDate: parseDateParam(params)}));
  const selectDate = useCallback(
    update =>
      setSelection(currentSelection => {
        const localDate = typeof update === 'function' ? update(resolveDate(currentSelection, params, today)) : update;
        return {params, localDate: localDate === today ? null : localDate};
      }),
    [params, today],
  );
  return [resolveDate(selection, params, today), selectDate];
};
