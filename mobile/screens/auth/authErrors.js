const NO_PRACTICE_TEXT =
  'This account isn’t part of a practice right now. Create your own, or ask a practice to invite or reactivate you.';

export const INVALID_CODE_ERRORS = {code: 'That code is wrong or has expired.'};
export const INVALID_INVITE_ERRORS = {
  inviteToken: 'That invite is mistyped, used or expired. Check it, or ask the practice for a new one.',
};

/** Returns `error` with the field errors that explain a refusal of credentials on the calling form. */
export const explainRefusal = (error, fieldErrors) => {
  if (error.reason === 'no_active_membership') {
    return {...error, fieldErrors: {membership: NO_PRACTICE_TEXT}};
  }
  return error.code === 'invalid_credentials' ? {...error, fieldErrors} : error;
};
