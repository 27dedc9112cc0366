import {useEffect, useState} from 'react';

/** Returns `value` once it has been unchanged for `delayMs`, and in the same render when `delayMs` is 0. */
export const useDebouncedValue = (value, delayMs) => {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayMs]);

  return delayMs === 0 ? value : debouncedValue;
};
