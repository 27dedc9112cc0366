import {useNavigation} from '@react-navigation/native';
import moment from 'moment-timezone';
import {useForm, useWatch} from 'react-hook-form';

import {useClientAppointmentsQuery} from './clientQueries';
import {useRestoreClient} from './useRestoreClient';
import AppText from '../../components/AppText';
import FormSwitchRow from '../../components/forms/FormSwitchRow';
import SubmitButton from '../../components/forms/SubmitButton';
import BottomSheet from '../../components/overlays/BottomSheet';
import QueryContent from '../../components/QueryContent';
import RowGroup from '../../components/RowGroup';
import SkeletonList from '../../components/SkeletonList';
import {useDeleteClientMutation} from '../../src/api/generated/endpoints';
import {useFormSubmit} from '../../src/hooks/useFormSubmit';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {formatAmount} from '../../src/utils/money';
import {formatCount} from '../../src/utils/text';

const isUpcoming = appointment => appointment.status === 'booked' && moment().isBefore(appointment.startsAt);

const DeletionForm = ({upcomingAppointments, hasEmail, onSubmit}) => {
  const {member, business} = useSession();
  const upcomingCount = upcomingAppointments.length;
  const prepaidCents = upcomingAppointments.reduce((sum, appointment) => sum + appointment.paidCents, 0);
  const form = useForm({
    defaultValues: {cancelFutureAppointments: upcomingCount > 0, notifyClient: true, refundPrepayment: false},
  });
  const {control} = form;
  const isCancelling = useWatch({control, name: 'cancelFutureAppointments'});
  const [submitForm, isSubmitting] = useFormSubmit(form, onSubmit);

  return (
    <>
      {upcomingCount > 0 && (
        <RowGroup>
          <FormSwitchRow
            control={control}
            name="cancelFutureAppointments"
            title={`Cancel ${formatCount(upcomingCount, 'upcoming appointment')}`}
          />
          {isCancelling && hasEmail && (
            <FormSwitchRow control={control} name="notifyClient" title="Email them the cancellation" />
          )}
          {isCancelling && prepaidCents > 0 && member.hasFullAccess && (
            <FormSwitchRow
              control={control}
              name="refundPrepayment"
              title={`Refund the ${formatAmount(prepaidCents, business)} they prepaid`}
            />
          )}
        </RowGroup>
      )}
      <SubmitButton control={control} label="Delete" tone="error" isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
};

const DeleteClientSheet = ({client, onClose}) => {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const {member} = useSession();
  const appointmentsQuery = useClientAppointmentsQuery(client.id);
  const [deleteClient] = useDeleteClientMutation();
  const [restoreClient] = useRestoreClient(client.id);

  const submitDeletion = async options => {
    await deleteClient({clientId: client.id, ...options}).unwrap();
    // Restoring a client does not book their cancelled appointments again.
    const canUndo = member.hasFullAccess && !options.cancelFutureAppointments;
    showSnackbar(`${client.fullName} deleted`, canUndo ? {label: 'Undo', onPress: restoreClient} : undefined);
    onClose();
    navigation.goBack();
  };

  return (
    <BottomSheet title={`Delete ${client.fullName}?`} isOpen onClose={onClose}>
      <AppText color="onSurfaceVariant">
        They’ll leave your client list. Past appointments, payments and SOAP notes are kept, and{' '}
        {member.hasFullAccess ? 'you' : 'the practice owner'} can restore them later.
      </AppText>
      <QueryContent queries={[appointmentsQuery]} skeleton={<SkeletonList rowCount={1} />}>
        {({items}) => (
          <DeletionForm
            upcomingAppointments={items.filter(isUpcoming)}
            hasEmail={Boolean(client.email)}
            onSubmit={submitDeletion}
          />
        )}
      </QueryContent>
    </BottomSheet>
  );
};

export default DeleteClientSheet;
