import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import ActivationActions from './ActivationActions';
import InviteActions from './InviteActions';
import MemberDetailRows from './MemberDetailRows';
import MemberQueryScreen from './MemberQueryScreen';
import MemberStatusPill from './MemberStatusPill';
import AppText from '../../components/AppText';
import LinkButton from '../../components/LinkButton';
import PrimaryButton from '../../components/PrimaryButton';
import ProfileHeader from '../../components/ProfileHeader';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import {useGetMemberWorkloadQuery} from '../../src/api/generated/endpoints';
import {useSession} from '../../src/hooks/useSession';
import {SPACING} from '../../src/theme/scales';
import {formatCount} from '../../src/utils/text';

const TITLE = 'Staff member';

const MemberDetail = ({member}) => {
  const navigation = useNavigation();
  const currentMember = useSession().member;
  const memberId = member.id;
  const isOwnProfile = memberId === currentMember.id;
  const canManage = !isOwnProfile && member.role !== 'owner';
  const openForm = isOwnProfile || canManage ? () => navigation.navigate('MemberForm', {memberId}) : undefined;
  const workload = useGetMemberWorkloadQuery({memberId}, {skip: member.status !== 'deactivated'}).currentData;

  return (
    <ScreenLayout
      header={<ScreenHeader title={TITLE} actions={openForm && <LinkButton label="Edit" onPress={openForm} />} />}
      offlineSubject="this profile"
      footer={
        workload?.futureAppointmentCount > 0 && (
          <PrimaryButton
            icon="account-switch-outline"
            label={`Reassign ${formatCount(workload.futureAppointmentCount, 'appointment')}`}
            onPress={() => navigation.navigate('Reassignment', {memberId})}
          />
        )
      }>
      <ProfileHeader name={member.displayName} color={member.color} subtitle={member.email}>
        <View style={styles.status}>
          <MemberStatusPill member={member} />
        </View>
      </ProfileHeader>
      {member.biography ? (
        <AppText color="onSurfaceVariant" isCentered>
          {member.biography}
        </AppText>
      ) : null}
      {member.status === 'invited' && <InviteActions member={member} />}
      <MemberDetailRows member={member} onEdit={openForm} />
      {canManage && member.status !== 'invited' && <ActivationActions member={member} />}
    </ScreenLayout>
  );
};

const MemberScreen = ({route}) => (
  <MemberQueryScreen title={TITLE} memberId={route.params.memberId}>
    {member => <MemberDetail member={member} />}
  </MemberQueryScreen>
);

const styles = StyleSheet.create({
  status: {alignItems: 'center', marginTop: SPACING.sm},
});

export default MemberScreen;
