import {useCallback, useState} from 'react';

/** Returns `[hasRegistration, addRegistration]`. `addRegistration()` returns the function that removes it. */
export const useRegistration = () => {
  const [registrationCount, setRegistrationCount] = useState(0);

  const addRegistration = useCallback(() => {
    setRegistrationCount(count => count + 1);
    return () => setRegistrationCount(count => count - 1);
  }, []);

  return [registrationCount > 0, addRegistration];
};
