import {useMemo, useState} from 'react';

/** The open state of a sheet or dialog. */
export const useDisclosure = () => {
  const [isOpen, setIsOpen] = useState(false);
  return useMemo(() => ({isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false)}), [isOpen]);
};
