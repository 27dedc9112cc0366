import {useRef, useState} from 'react';
import {useController} from 'react-hook-form';

import ClientRow from './ClientRow';
import {findUsualChoices, getServiceValues, suggestMemberId} from './formValues';
import FieldFrame from '../../../components/forms/FieldFrame';
import RowGroup from '../../../components/RowGroup';
import BookingBlockBanner from '../../bookingBlocks/BookingBlockBanner';
import MemberRow from '../MemberRow';
import ServiceRow from '../ServiceRow';

const useRequiredFieldError = (control, name, message) =>
  useController({control, name, rules: {required: message}}).fieldState.error?.message;

/** Client, service and therapist. Choosing a client fills in those of the other two that nobody has chosen yet. */
const SessionFields = ({editor, catalog, prefill}) => {
  const {form, values, updateValues, appointment, canReschedule, canChangeSession} = editor;
  const [selectedClient, setSelectedClient] = useState(prefill.client);
  const isServiceChosen = useRef(Boolean(appointment || prefill.serviceId));
  const isMemberChosen = useRef(Boolean(appointment || prefill.memberId));
  const errorTexts = [
    useRequiredFieldError(form.control, 'clientId', 'A client is required.'),
    useRequiredFieldError(form.control, 'serviceId', 'A service is required.'),
    useRequiredFieldError(form.control, 'memberId', 'A therapist is required.'),
  ];

  const selectClient = client => {
    const {service, member} = findUsualChoices(client, catalog);
    setSelectedClient(client);
    updateValues({
      clientId: client.id,
      ...(service && service.id !== values.serviceId && !isServiceChosen.current && getServiceValues(service)),
      ...(member && !isMemberChosen.current && {memberId: member.id}),
    });
  };

  const selectService = serviceId => {
    isServiceChosen.current = true;
    if (serviceId !== values.serviceId) {
      const service = catalog.services.find(({id}) => id === serviceId);
      const memberId = isMemberChosen.current ? values.memberId : suggestMemberId(service, values.memberId, catalog);
      updateValues({...getServiceValues(service), memberId});
    }
  };

  const selectMember = memberId => {
    isMemberChosen.current = true;
    updateValues({memberId});
  };

  return (
    <FieldFrame errorText={errorTexts.filter(Boolean).join(' ')}>
      <RowGroup>
        <ClientRow
          client={selectedClient}
          clientName={selectedClient?.fullName ?? appointment?.clientName}
          isReadOnly={!canReschedule}
          onSelect={selectClient}
        />
        <ServiceRow
          services={catalog.services}
          value={values.serviceId}
          isReadOnly={!canChangeSession}
          onChange={selectService}
        />
        <MemberRow
          members={catalog.members}
          service={editor.service}
          usualMemberId={selectedClient?.lastMemberId}
          value={values.memberId}
          isReadOnly={!canChangeSession || catalog.members.every(({id}) => id === values.memberId)}
          onChange={selectMember}
        />
      </RowGroup>
      {selectedClient && <BookingBlockBanner client={selectedClient} />}
    </FieldFrame>
  );
};

export default SessionFields;
