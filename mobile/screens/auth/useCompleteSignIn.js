import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';

import {explainRefusal} from './authErrors';
import {useSession} from '../../src/hooks/useSession';
import {startSession} from '../../src/store/sessionThunks';

/**
 * Returns `completeSignIn(request, fieldErrors)`, which starts the session that the mutation `request` returns.
 * It rejects with `fieldErrors` when the server refuses the credentials.
 */
export const useCompleteSignIn = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {memberId} = useSession();

  return async (request, fieldErrors) => {
    const {data: session, error} = await request;
    if (error) {
      throw explainRefusal(error, fieldErrors);
    }
    await dispatch(startSession(session));
    // The navigator resets by itself only when the member changes.
    if (session.member.id === memberId) {
      navigation.popTo('Tabs');
    }
  };
};
