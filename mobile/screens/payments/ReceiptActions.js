import {useForm} from 'react-hook-form';

import ActionTile from '../../components/ActionTile';
import Columns from '../../components/Columns';
import FieldFrame from '../../components/forms/FieldFrame';
import FormTextField from '../../components/forms/FormTextField';
import FormSheet from '../../components/overlays/FormSheet';
import {useEmailReceiptMutation} from '../../src/api/generated/endpoints';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useFileShare} from '../../src/hooks/useFileShare';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {useIsOnline} from '../../src/offline/useIsOnline';

const RecipientSheet = ({onSubmit, onClose}) => {
  const form = useForm({defaultValues: {email: ''}});
  return (
    <FormSheet title="Email the receipt" form={form} submitLabel="Send receipt" onSubmit={onSubmit} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        type="email"
        hint="This client has no email address on file."
        autoFocus
      />
    </FormSheet>
  );
};

/** Emails or shares the receipt of the appointment that `payment` belongs to. */
const ReceiptActions = ({payment: {appointmentId, receiptNumber}, hint}) => {
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const shareServerFile = useFileShare();
  const recipientSheet = useDisclosure();
  const [emailReceipt] = useEmailReceiptMutation();

  const sendReceipt = async receiptRecipient => {
    const {email} = await emailReceipt({appointmentId, receiptRecipient}).unwrap();
    showSnackbar(`Receipt is on its way to ${email}`);
  };
  const [sendToClient, isSending] = useAsyncAction(() =>
    sendReceipt({}).catch(error => (error.fieldErrors?.email ? recipientSheet.open() : Promise.reject(error))),
  );
  const [shareReceipt, isSharing] = useAsyncAction(() =>
    shareServerFile({
      url: `/appointments/${appointmentId}/receipt`,
      fileName: `receipt-${receiptNumber}.pdf`,
      mimeType: 'application/pdf',
    }),
  );

  return (
    <FieldFrame hint={isOnline ? hint : 'Receipts need a connection.'}>
      <Columns>
        <ActionTile
          icon="email-outline"
          label="Email receipt"
          isDisabled={!isOnline || isSending}
          onPress={sendToClient}
        />
        <ActionTile
          icon="export-variant"
          label="Share receipt"
          isDisabled={!isOnline || isSharing}
          onPress={shareReceipt}
        />
      </Columns>
      {recipientSheet.isOpen && <RecipientSheet onSubmit={sendReceipt} onClose={recipientSheet.close} />}
    </FieldFrame>
  );
};

export default ReceiptActions;
