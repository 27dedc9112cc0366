import {useEffect, useEffectEvent} from 'react';

/** The browser's InAppBrowser adapter: it opens `url` in a new tab, then reports itself closed. */
const NewTabBrowser = ({url, onClose}) => {
  const reportClosed = useEffectEvent(onClose);

  useEffect(() => {
    window.open(url, '_blank', 'noopener');
    reportClosed();
  }, [url]);

  return null;
};

export default NewTabBrowser;
