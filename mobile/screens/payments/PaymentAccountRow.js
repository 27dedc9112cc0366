import {useState} from 'react';

import LinkButton from '../../components/LinkButton';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import {useAdapters} from '../../src/adapters/adaptersContext';
import {useConnectPaymentAccountMutation} from '../../src/api/generated/endpoints';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';

const ConnectButton = () => {
  const {InAppBrowser} = useAdapters();
  const showSnackbar = useSnackbar();
  const [connectPaymentAccount] = useConnectPaymentAccountMutation();
  const [onboardingUrl, setOnboardingUrl] = useState(null);

  const [connectAccount, isConnecting] = useAsyncAction(async ({hasSeenOnboarding}) => {
    setOnboardingUrl(null);
    const account = await connectPaymentAccount().unwrap();
    if (account.paymentAccountId) {
      showSnackbar('Payment account connected');
    } else if (hasSeenOnboarding) {
      showSnackbar('Choose Connect again once you’ve finished the card processor’s form.');
    } else {
      setOnboardingUrl(account.onboardingUrl);
    }
  });

  return (
    <>
      <LinkButton
        label="Connect"
        aria-label="Connect payment account"
        isDisabled={isConnecting}
        onPress={() => connectAccount({hasSeenOnboarding: false})}
      />
      {onboardingUrl && (
        <InAppBrowser
          url={onboardingUrl}
          title="Payment account"
          onClose={() => connectAccount({hasSeenOnboarding: true})}
        />
      )}
    </>
  );
};

const describeNextStep = (account, isOwner) => {
  if (!account.hasGateway) {
    return 'This server has no card processor.';
  }
  return isOwner ? 'Connect your payment account to take them.' : 'The owner can connect a payment account.';
};

/** Whether cards can be charged. The owner can connect the account here. */
const PaymentAccountRow = ({account}) => {
  const isOwner = useSession().member.role === 'owner';

  if (account.tokenizationUrl) {
    return (
      <ListRow
        icon="bank-outline"
        title="Payment account"
        subtitle="Cards work in person and online."
        trailing={<Pill tone="success" label="Connected" />}
      />
    );
  }
  return (
    <ListRow
      icon="credit-card-off-outline"
      tone="warning"
      title="Cards aren’t set up"
      subtitle={`${describeNextStep(account, isOwner)} Cash and other payments work.`}
      trailing={isOwner && account.hasGateway && <ConnectButton />}
    />
  );
};

export default PaymentAccountRow;
