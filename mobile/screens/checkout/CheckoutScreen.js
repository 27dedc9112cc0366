import Checkout from './Checkout';
import EmptyState from '../../components/EmptyState';
import QueryContent from '../../components/QueryContent';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import {
  useGetAppointmentQuery,
  useGetCheckoutQuery,
  useGetPaymentAccountQuery,
} from '../../src/api/generated/endpoints';
import {useIsOnline} from '../../src/offline/useIsOnline';

const OFFLINE_STATE = (
  <EmptyState
    icon="cloud-off-outline"
    tone="warning"
    title="Payments need a connection"
    text="You’re offline. The checkout opens as soon as you’re back."
  />
);

const CheckoutScreen = ({route}) => {
  const {appointmentId} = route.params;
  const isOnline = useIsOnline();
  const appointmentQuery = useGetAppointmentQuery({appointmentId});
  const checkoutQuery = useGetCheckoutQuery({appointmentId}, {refetchOnMountOrArgChange: true});
  const accountQuery = useGetPaymentAccountQuery();

  const renderFallback = fallback => (
    <ScreenLayout header={<ScreenHeader variant="modal" title="Checkout" />} hasInputs={false}>
      {isOnline ? fallback : OFFLINE_STATE}
    </ScreenLayout>
  );

  return (
    <QueryContent queries={[appointmentQuery, checkoutQuery, accountQuery]} renderFallback={renderFallback}>
      {(appointment, checkout, account) => (
        <Checkout key={appointmentId} appointment={appointment} checkout={checkout} account={account} />
      )}
    </QueryContent>
  );
};

export default CheckoutScreen;
