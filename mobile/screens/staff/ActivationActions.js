import OnlineActionRow from '../../components/OnlineActionRow';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import RowGroup from '../../components/RowGroup';
import {useUpsertMemberMutation} from '../../src/api/generated/endpoints';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSnackbar} from '../../src/hooks/useSnackbar';

const DEACTIVATION = {
  status: 'deactivated',
  verb: 'Deactivate',
  icon: 'account-off-outline',
  tone: 'error',
  text: 'They’re signed out everywhere and leave your booking page at once. Their notes stay, and you can reassign their upcoming appointments.',
};
const REACTIVATION = {
  status: 'active',
  verb: 'Reactivate',
  icon: 'account-check-outline',
  tone: 'primary',
  text: 'They can sign in again with the access they had, and return to your booking page.',
};
// A reactivated member who has deleted their account is invited again.
const OUTCOMES_BY_STATUS = {active: 'reactivated', deactivated: 'deactivated', invited: 'invited again'};

const ActivationActions = ({member}) => {
  const showSnackbar = useSnackbar();
  const dialog = useDisclosure();
  const [upsertMember] = useUpsertMemberMutation();
  const {status, verb, icon, tone, text} = member.status === 'active' ? DEACTIVATION : REACTIVATION;

  const saveStatus = async () => {
    const savedMember = await upsertMember({memberId: member.id, memberUpsert: {status}}).unwrap();
    showSnackbar(`${member.displayName} ${OUTCOMES_BY_STATUS[savedMember.status]}`);
  };

  return (
    <>
      <RowGroup>
        <OnlineActionRow icon={icon} tone={tone} title={`${verb} member`} onPress={dialog.open} />
      </RowGroup>
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={`${verb} ${member.displayName}?`}
        text={text}
        confirmLabel={verb}
        isDestructive={tone === 'error'}
        onConfirm={saveStatus}
      />
    </>
  );
};

export default ActivationActions;
