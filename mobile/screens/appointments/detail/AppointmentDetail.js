import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

import AppointmentMenu from './AppointmentMenu';
import AppointmentRows from './AppointmentRows';
import ClientHeader from './ClientHeader';
import NextStepButton from './NextStepButton';
import {useStatusChange} from './useStatusChange';
import ActionTile from '../../../components/ActionTile';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import Columns from '../../../components/Columns';
import LinkButton from '../../../components/LinkButton';
import ConfirmDialog from '../../../components/overlays/ConfirmDialog';
import ScreenHeader from '../../../components/ScreenHeader';
import ScreenLayout from '../../../components/ScreenLayout';
import SectionHeading from '../../../components/SectionHeading';
import {useGetClientQuery} from '../../../src/api/generated/endpoints';
import {useIsFirstFrame} from '../../../src/hooks/useIsFirstFrame';
import BookingBlockBanner from '../../bookingBlocks/BookingBlockBanner';
import ContactTile from '../../clients/ContactTile';
import MedicalAlertBanner from '../../clients/MedicalAlertBanner';
import MissingFormBanner from '../../intakeForms/MissingFormBanner';
import AppointmentMessages from '../../messaging/AppointmentMessages';
import PreviousPlanSection from '../../notes/PreviousPlanSection';

// Changes of the other fields, such as isFetching, then cause no render.
const selectClientResult = ({currentData, isError}) => ({currentData, isError});

const AppointmentDetail = ({appointment, onRefresh}) => {
  const {id: appointmentId, allowedActions} = appointment;
  const navigation = useNavigation();
  const isFirstFrame = useIsFirstFrame();
  const {currentData: client, isError: isClientUnavailable} = useGetClientQuery(
    {clientId: appointment.clientId},
    {selectFromResult: selectClientResult, skip: isFirstFrame},
  );
  const {changeStatus, undoChange, undoDialogProps} = useStatusChange(appointment);
  const openForm = () => navigation.navigate('AppointmentForm', {appointmentId});

  const headerActions = (
    <>
      {allowedActions.includes('edit') && <LinkButton label="Edit" onPress={openForm} />}
      <AppointmentMenu appointment={appointment} onChangeStatus={changeStatus} onUndo={undoChange} />
    </>
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title="Appointment" actions={headerActions} />}
      footer={<NextStepButton appointment={appointment} client={client} onChangeStatus={changeStatus} />}
      offlineSubject="this appointment"
      hasInputs={false}
      onRefresh={onRefresh}>
      <ClientHeader appointment={appointment} client={client} />
      {appointment.needsReassignment && (
        <Banner
          tone="error"
          icon="account-alert-outline"
          title="Needs a new therapist."
          text={`${appointment.memberName} is no longer active.`}
          onPress={openForm}
        />
      )}
      {client && (
        <>
          <BookingBlockBanner client={client} />
          <MedicalAlertBanner client={client} />
          <MissingFormBanner appointment={appointment} client={client} />
        </>
      )}
      {!client && isClientUnavailable && appointment.hasMedicalAlerts && (
        <Banner
          title="This client has medical alerts."
          text="They can’t be shown right now, so ask before you start."
        />
      )}
      <Columns>
        <ContactTile kind="call" client={client} />
        <ContactTile kind="text" client={client} />
        {allowedActions.includes('reschedule') && (
          <ActionTile icon="calendar-arrow-right" label="Reschedule" onPress={openForm} />
        )}
        {appointment.status !== 'cancelled' && (
          <ActionTile
            icon="note-edit-outline"
            label="SOAP note"
            onPress={() => navigation.navigate('SoapNote', {appointmentId})}
          />
        )}
      </Columns>
      <AppointmentRows appointment={appointment} client={client} />
      {appointment.note ? (
        <>
          <SectionHeading title="Note" />
          <Card>
            <AppText selectable>{appointment.note}</AppText>
          </Card>
        </>
      ) : null}
      {!isFirstFrame && <PreviousPlanSection appointment={appointment} />}
      {!isFirstFrame && <AppointmentMessages appointmentId={appointmentId} />}
      <ConfirmDialog {...undoDialogProps} />
    </ScreenLayout>
  );
};

export default memo(AppointmentDetail);
