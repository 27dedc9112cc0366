import {explainRefusal, INVALID_CODE_ERRORS} from './authErrors';
import {useVerifyEmailMutation} from '../../src/api/generated/endpoints';
import {useSnackbar} from '../../src/hooks/useSnackbar';

/** Returns `verifyCode(code)`, which verifies the email of the signed-in account. */
export const useEmailVerification = () => {
  const showSnackbar = useSnackbar();
  const [verifyEmail] = useVerifyEmailMutation();

  return async code => {
    const {error} = await verifyEmail({emailVerification: {code}});
    if (error) {
      throw explainRefusal(error, INVALID_CODE_ERRORS);
    }
    showSnackbar('Email verified');
  };
};
