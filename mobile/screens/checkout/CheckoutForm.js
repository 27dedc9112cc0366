import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {tokenizeCard} from './cardEntry';
import {calculateAmounts, listBalanceLines} from './checkoutAmounts';
import DiscountSheet from './DiscountSheet';
import MethodField from './MethodField';
import NextVisitField from './NextVisitField';
import ReaderPromptSheet from './ReaderPromptSheet';
import TipField from './TipField';
import {useReaderPrompt} from './useReaderPrompt';
import DiscardGuard from '../../components/forms/DiscardGuard';
import FormAmountField from '../../components/forms/FormAmountField';
import SubmitButton from '../../components/forms/SubmitButton';
import LinkButton from '../../components/LinkButton';
import OfflineNotice from '../../components/OfflineNotice';
import Row from '../../components/Row';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeading from '../../components/SectionHeading';
import {useAdapters} from '../../src/adapters/adaptersContext';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useFormSubmit} from '../../src/hooks/useFormSubmit';
import {useSession} from '../../src/hooks/useSession';
import {useIsOnline} from '../../src/offline/useIsOnline';
import {useWaitForSync} from '../../src/offline/useWaitForSync';
import {SPACING} from '../../src/theme/scales';
import {formatShortDate} from '../../src/utils/dateFormats';
import {formatAmount} from '../../src/utils/money';
import AmountCard from '../payments/AmountCard';
import {PAYMENT_METHODS} from '../payments/paymentTexts';
import {usePairedReader} from '../payments/usePairedReader';

const BalanceCard = ({form, appointment, checkout}) => {
  const {business} = useSession();
  const discountSheet = useDisclosure();
  const values = useWatch({control: form.control});
  const {amountCents, tipCents, remainingCents} = calculateAmounts(checkout, values);
  const {discountCents} = checkout;
  const lines = [
    ...listBalanceLines(appointment, checkout, business.timeZone),
    {label: 'Left for the next payment', amountCents: -Math.max(remainingCents, 0)},
    {label: 'Tip', amountCents: tipCents},
  ];

  return (
    <AmountCard
      heading={<SectionHeading title="To pay" />}
      amountText={formatAmount(amountCents, business)}
      lines={lines}>
      <Row isWrapping style={styles.balanceActions}>
        <LinkButton
          label={discountCents > 0 ? 'Edit discount' : 'Add discount'}
          isLeading
          onPress={discountSheet.open}
        />
        {checkout.dueCents > 0 && (
          <LinkButton
            label={values.isSplit ? 'Pay it all' : 'Split payment'}
            isLeading
            onPress={() => form.setValue('isSplit', !values.isSplit)}
          />
        )}
      </Row>
      {discountSheet.isOpen && (
        <DiscountSheet appointmentId={appointment.id} discountCents={discountCents} onClose={discountSheet.close} />
      )}
    </AmountCard>
  );
};

/** Calls `onSubmit({amountCents, tipCents, remainingCents, method, cardToken})` once any card has been tokenized. */
const CheckoutForm = ({header, form, appointment, checkout, account, onSubmit}) => {
  const {business} = useSession();
  const {serverUrl} = useAdapters();
  const isOnline = useIsOnline();
  const waitForSync = useWaitForSync();
  const readerPrompt = useReaderPrompt();
  const [pairedReader] = usePairedReader();
  const {control} = form;
  const values = useWatch({control});
  const {method, nextStartsAt} = values;
  const amounts = calculateAmounts(checkout, values);
  const needsCard = PAYMENT_METHODS[method].isCard && amounts.amountCents > 0;

  const requestCardToken = () =>
    method === 'reader'
      ? readerPrompt.requestCardToken(pairedReader)
      : tokenizeCard(values, account.tokenizationUrl, serverUrl);

  const [submitForm, isSubmitting] = useFormSubmit(form, async () => {
    await waitForSync(appointment.id);
    const cardToken = needsCard ? await requestCardToken() : undefined;
    if (cardToken !== null) {
      await onSubmit({...amounts, method, cardToken});
    }
  });

  const isMethodReady =
    !needsCard || (account.tokenizationUrl !== null && (method !== 'reader' || pairedReader !== null));
  const amountText = formatAmount(amounts.amountCents, business);
  const nextDateText = nextStartsAt && amounts.remainingCents === 0 && formatShortDate(nextStartsAt, business.timeZone);
  const paymentText = `${PAYMENT_METHODS[method].isCard ? 'Charge' : 'Record'} ${amountText}`;
  const bookingText = amounts.amountCents > 0 ? `${paymentText} and book ${nextDateText}` : `Book ${nextDateText}`;
  const footer = (
    <>
      {!isOnline && <OfflineNotice text="Payments need a connection." />}
      <SubmitButton
        control={control}
        label={nextDateText ? bookingText : paymentText}
        isBusy={isSubmitting}
        isDisabled={!isOnline || !isMethodReady || (amounts.amountCents === 0 && !nextDateText)}
        onPress={submitForm}
      />
    </>
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      <BalanceCard form={form} appointment={appointment} checkout={checkout} />
      {values.isSplit && (
        <FormAmountField
          control={control}
          name="splitCents"
          label="Amount for this payment"
          hint={`Of ${formatAmount(checkout.dueCents, business)}, before any tip.`}
          autoFocus
        />
      )}
      <TipField control={control} tipOptions={checkout.tipOptions} />
      {(checkout.dueCents > 0 || amounts.tipCents > 0) && <MethodField form={form} account={account} />}
      <NextVisitField control={control} appointment={appointment} />
      <ReaderPromptSheet readerPrompt={readerPrompt} amountText={amountText} onRetry={submitForm} />
      <DiscardGuard hasChanges={Boolean(values.number || values.splitCents || values.customTipCents)} />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  balanceActions: {justifyContent: 'space-between', marginTop: -SPACING.sm},
});

export default CheckoutForm;
