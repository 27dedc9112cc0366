import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useDispatch, useSelector} from 'react-redux';

import {formatRefusalReason, getChangeTitle} from './changeTexts';
import Banner from '../../components/Banner';
import ErrorState from '../../components/ErrorState';
import FormScreen from '../../components/forms/FormScreen';
import FormSelectField from '../../components/forms/FormSelectField';
import {buildMemberOption} from '../../components/memberOptions';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import {useSession} from '../../src/hooks/useSession';
import {resubmitChange, selectRefusedChanges} from '../../src/offline/review';
import BookingQueryScreen from '../appointments/BookingQueryScreen';
import StartTimePicker from '../appointments/StartTimePicker';
import ContactFields from '../clients/ContactFields';

const CorrectionForm = ({change, form, children}) => {
  const dispatch = useDispatch();
  const {timeZone} = useSession().business;
  return (
    <FormScreen
      title={getChangeTitle(change)}
      form={form}
      submitLabel="Save and sync"
      canSaveOffline
      onSubmit={corrections => dispatch(resubmitChange(change, corrections))}>
      <Banner tone="error" icon="alert-circle-outline" text={formatRefusalReason(change, timeZone)} />
      {children}
    </FormScreen>
  );
};

const ClientCorrection = ({change}) => {
  const {firstName, lastName, phone, email} = change.record;
  const form = useForm({defaultValues: {firstName, lastName, phone, email}});
  return (
    <CorrectionForm change={change} form={form}>
      <ContactFields control={form.control} />
    </CorrectionForm>
  );
};

const AppointmentCorrection = ({change, services, members}) => {
  const {record} = change;
  const form = useForm({
    defaultValues: {serviceId: record.serviceId, memberId: record.memberId, startsAt: record.startsAt},
  });
  const {control} = form;
  const {serviceId, memberId, startsAt} = useWatch({control});
  const serviceOptions = services.map(({id, name}) => ({value: id, label: name}));

  return (
    <CorrectionForm change={change} form={form}>
      <StartTimePicker
        session={{
          appointmentId: record.version > 0 ? record.id : undefined,
          serviceId,
          memberId,
          durationMin: serviceId === record.serviceId ? record.durationMin : undefined,
        }}
        value={startsAt}
        onChange={instant => form.setValue('startsAt', instant, {shouldDirty: true})}
      />
      <FormSelectField control={control} name="serviceId" label="Service" options={serviceOptions} />
      <FormSelectField control={control} name="memberId" label="Therapist" options={members.map(buildMemberOption)} />
    </CorrectionForm>
  );
};

/** Edits a refused change and queues it again under the same record id, so that the changes waiting for it follow. */
const SyncCorrectionScreen = ({route}) => {
  const refusedChanges = useSelector(selectRefusedChanges);
  // Saving removes the change from the list before this screen has closed.
  const [change] = useState(() => refusedChanges.find(({id}) => id === route.params.changeId));

  if (!change) {
    return (
      <ScreenLayout header={<ScreenHeader variant="modal" title="Unsynced change" />}>
        <ErrorState error={{code: 'not_found'}} />
      </ScreenLayout>
    );
  }
  return change.kind === 'client' ? (
    <ClientCorrection change={change} />
  ) : (
    <BookingQueryScreen title={getChangeTitle(change)}>
      {catalog => <AppointmentCorrection change={change} {...catalog} />}
    </BookingQueryScreen>
  );
};

export default SyncCorrectionScreen;
