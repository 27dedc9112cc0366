import {useEffect, useState} from 'react';

import {useAdapters} from '../../src/adapters/adaptersContext';

/** The state of ReaderPromptSheet. `requestCardToken(reader)` resolves to null when no card was read. */
export const useReaderPrompt = () => {
  const {cardReader} = useAdapters();
  const [abortController, setAbortController] = useState(null);
  const [readerError, setReaderError] = useState(null);

  useEffect(() => () => abortController?.abort(), [abortController]);

  const close = () => setAbortController(null);

  const requestCardToken = async reader => {
    const controller = new AbortController();
    setReaderError(null);
    setAbortController(controller);
    try {
      const cardToken = await cardReader.readCardToken(reader, controller.signal);
      const isCancelled = controller.signal.aborted;
      close();
      return isCancelled ? null : cardToken;
    } catch (error) {
      setReaderError(error);
      return null;
    }
  };

  return {isOpen: abortController !== null, readerError, requestCardToken, close};
};
