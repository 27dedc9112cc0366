import {useNavigation} from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import OnlineActionRow from '../../components/OnlineActionRow';
import Pill from '../../components/Pill';
import RowGroup from '../../components/RowGroup';
import {useSwitchMembershipMutation} from '../../src/api/generated/endpoints';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {useCompleteSignIn} from '../auth/useCompleteSignIn';
import {ROLES} from '../staff/roles';

const MembershipRows = ({memberships = []}) => {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const {business, member} = useSession();
  const completeSignIn = useCompleteSignIn();
  const [switchMembership] = useSwitchMembershipMutation();
  const otherMemberships = memberships.filter(({memberId}) => memberId !== member.id);

  const [switchPractice, isSwitching] = useAsyncAction(async ({memberId, businessName}) => {
    await completeSignIn(switchMembership({membershipSwitchRequest: {memberId}}));
    showSnackbar(`Switched to ${businessName}`);
  });

  return (
    <RowGroup>
      <ListRow
        icon="storefront"
        title={business.name}
        subtitle={ROLES[member.role].title}
        trailing={<Pill label="Current" tone="success" />}
      />
      {otherMemberships.map(membership => (
        <OnlineActionRow
          key={membership.memberId}
          icon="storefront-outline"
          title={membership.businessName}
          subtitle={ROLES[membership.role].title}
          trailing={<Pill label="Switch" />}
          isDisabled={isSwitching}
          onPress={() => switchPractice(membership)}
        />
      ))}
      <ListRow icon="account-group-outline" title="Join with an invite" onPress={() => navigation.navigate('Invite')} />
      <ListRow icon="plus" title="Create a practice" onPress={() => navigation.navigate('SignUp')} />
    </RowGroup>
  );
};

export default MembershipRows;
