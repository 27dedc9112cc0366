import {useState} from 'react';

import {useSession} from '../src/hooks/useSession';

/**
 * Unmounts a screen as soon as the member for whom it opened signs out or is replaced. The stack keeps a removed
 * screen mounted until its transition ends, and the screen would render without its member and business.
 */
const SessionBoundary = ({children}) => {
  const {memberId} = useSession();
  const [initialMemberId] = useState(memberId);
  return memberId === initialMemberId ? children : null;
};

export default SessionBoundary;
