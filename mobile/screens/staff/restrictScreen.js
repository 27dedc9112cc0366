import ErrorState from '../../components/ErrorState';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import {useSession} from '../../src/hooks/useSession';

const ACCESS_DENIED_ERROR = {status: 403, code: 'access_denied', message: "the member's role cannot use this screen"};

/**
 * Limits `Screen` to full access, or with `isOwnerOnly` to the owner, because a deep link can open any screen. Other
 * members see "No access" under a ScreenHeader with `headerProps`.
 */
export const restrictScreen = (Screen, {isOwnerOnly = false, ...headerProps}) => {
  const RestrictedScreen = screenProps => {
    const {member} = useSession();
    const hasAccess = isOwnerOnly ? member.role === 'owner' : member.hasFullAccess;
    return hasAccess ? (
      <Screen {...screenProps} />
    ) : (
      <ScreenLayout header={<ScreenHeader {...headerProps} />}>
        <ErrorState error={ACCESS_DENIED_ERROR} />
      </ScreenLayout>
    );
  };
  return RestrictedScreen;
};
