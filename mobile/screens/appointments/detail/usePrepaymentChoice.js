import {useState} from 'react';

import {useSession} from '../../../src/hooks/useSession';
import {useIsOnline} from '../../../src/offline/useIsOnline';
import {formatAmount} from '../../../src/utils/money';

const getRefundRestriction = (member, isOnline) => {
  if (!member.hasFullAccess) {
    return 'It is kept, and the practice owner can refund it.';
  }
  return isOnline ? null : 'It is kept for now, because a refund needs a connection.';
};

/** Whether `paidCents` is refunded or kept. `restriction` says why there is no choice, when there is none. */
export const usePrepaymentChoice = (paidCents, isRefundDefault) => {
  const {business, member} = useSession();
  const restriction = getRefundRestriction(member, useIsOnline());
  const [isRefundSelected, setIsRefundSelected] = useState(isRefundDefault);

  return {
    hasPrepayment: paidCents > 0,
    amountText: formatAmount(paidCents, business),
    restriction,
    isRefunded: paidCents > 0 && !restriction && isRefundSelected,
    setIsRefunded: setIsRefundSelected,
  };
};
