import {formatCount} from '../../src/utils/text';

// A choice is CANCEL, KEEP, or the id of the member who takes the appointment.
export const CANCEL = 'cancel';
export const KEEP = 'keep';

/** Returns the user's `adjustment` while it is still possible, else the server's proposal. */
export const resolveChoice = ({proposedMemberId, freeMemberIds}, adjustment) =>
  [CANCEL, KEEP, ...freeMemberIds].includes(adjustment) ? adjustment : (proposedMemberId ?? CANCEL);

/** `rows` is `[{proposal, choice}]`. */
export const buildDecisions = rows =>
  rows
    .filter(({choice}) => choice !== KEEP)
    .map(({proposal: {appointment}, choice}) => ({
      appointmentId: appointment.id,
      version: appointment.version,
      memberId: choice === CANCEL ? null : choice,
    }));

/** "Reassign 4, cancel 2" */
export const formatSubmitLabel = (reassignedCount, cancelledCount) => {
  if (reassignedCount > 0 && cancelledCount > 0) {
    return `Reassign ${reassignedCount}, cancel ${cancelledCount}`;
  }
  if (reassignedCount + cancelledCount === 0) {
    return 'Leave all as booked';
  }
  return `${reassignedCount > 0 ? 'Reassign' : 'Cancel'} ${formatCount(reassignedCount + cancelledCount, 'appointment')}`;
};
