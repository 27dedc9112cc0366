import {PAY_AT_BOOKING_OPTIONS} from './payAtBookingOptions';
import PaymentAccountRow from './PaymentAccountRow';
import {formatTaxRate} from './paymentTexts';
import ReaderRow from './ReaderRow';
import TaxRateSheet from './TaxRateSheet';
import ChoiceRow from '../../components/ChoiceRow';
import FieldFrame from '../../components/forms/FieldFrame';
import ListRow from '../../components/ListRow';
import QueryContent from '../../components/QueryContent';
import RowGroup from '../../components/RowGroup';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeading from '../../components/SectionHeading';
import {useGetPaymentAccountQuery} from '../../src/api/generated/endpoints';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSaveBusiness} from '../../src/hooks/useSaveBusiness';
import {useSession} from '../../src/hooks/useSession';
import {useIsOnline} from '../../src/offline/useIsOnline';

const PayAtBookingRows = ({takesCards}) => {
  const {payAtBooking} = useSession().business;
  const isOnline = useIsOnline();
  const saveBusiness = useSaveBusiness();
  const [savePolicy] = useAsyncAction(value => saveBusiness({payAtBooking: value}, 'Payment at booking saved'));
  const onlineHint = takesCards
    ? 'Clients who cancel in time are refunded automatically.'
    : 'Payment at booking needs a connected payment account.';

  return (
    <FieldFrame hint={isOnline ? onlineHint : 'Changing this needs a connection.'}>
      <RowGroup>
        {PAY_AT_BOOKING_OPTIONS.map(({value, ...rowProps}) => (
          <ChoiceRow
            key={value}
            isSelected={value === payAtBooking}
            isDisabled={!isOnline || (!takesCards && value !== 'none')}
            onPress={() => savePolicy(value)}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
};

const PaymentSettingsScreen = () => {
  const {business, member} = useSession();
  const accountQuery = useGetPaymentAccountQuery();
  const taxSheet = useDisclosure();

  return (
    <ScreenLayout
      header={<ScreenHeader title="Payment settings" />}
      offlineSubject="your payment settings"
      onRefresh={accountQuery.refetch}>
      <QueryContent queries={[accountQuery]}>
        {account => (
          <>
            <SectionHeading title="Cards" />
            <RowGroup>
              <PaymentAccountRow account={account} />
              <ReaderRow />
            </RowGroup>
            {member.hasFullAccess && (
              <>
                <SectionHeading title="Payment at booking" />
                <PayAtBookingRows takesCards={account.tokenizationUrl !== null} />
                <SectionHeading title="Checkout" />
                <RowGroup>
                  <ListRow
                    icon="percent-outline"
                    title="Tax rate"
                    subtitle="Added after any discount."
                    value={business.taxRatePpm > 0 ? formatTaxRate(business.taxRatePpm) : 'No tax'}
                    onPress={taxSheet.open}
                  />
                </RowGroup>
              </>
            )}
          </>
        )}
      </QueryContent>
      {taxSheet.isOpen && <TaxRateSheet onClose={taxSheet.close} />}
    </ScreenLayout>
  );
};

export default PaymentSettingsScreen;
