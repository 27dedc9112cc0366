import {Linking} from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import PrimaryButton from '../../components/PrimaryButton';
import {useCopyText} from '../../src/hooks/useCopyText';
import {useSnackbar} from '../../src/hooks/useSnackbar';

const FeedUrlCard = ({url}) => {
  const showSnackbar = useSnackbar();
  const copyText = useCopyText();

  const openCalendarApp = () =>
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
      showSnackbar('No app here can subscribe. Copy the address instead.'),
    );

  return (
    <Card>
      <AppText variant="titleSmall">Your private address</AppText>
      <AppText variant="bodySmall" color="primary" selectable>
        {url}
      </AppText>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        It’s shown only now. In Google Calendar or Outlook on the web, add a calendar from this address.
      </AppText>
      <Columns>
        <PrimaryButton label="Copy address" isTonal onPress={() => copyText(url, 'Address')} />
        <PrimaryButton label="Subscribe" onPress={openCalendarApp} />
      </Columns>
    </Card>
  );
};

export default FeedUrlCard;
