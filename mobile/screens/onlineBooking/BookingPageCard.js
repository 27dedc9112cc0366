import {StyleSheet, View} from 'react-native';

import {useLinkActions} from './useLinkActions';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import {useAdapters} from '../../src/adapters/adaptersContext';
import {useGetBookingPageQuery} from '../../src/api/generated/endpoints';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSession} from '../../src/hooks/useSession';
import {useIsOnline} from '../../src/offline/useIsOnline';
import {RADIUS, SIZE, SPACING} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';
import {formatCount} from '../../src/utils/text';

const getStatusText = (business, {data: bookingPage, isError}, isOnline) => {
  if (!isOnline) {
    return 'Connect to preview your booking page.';
  }
  if (!bookingPage) {
    return isError ? 'Your booking link didn’t load.' : 'Loading your booking link…';
  }
  return business.isPublished
    ? `${formatCount(bookingPage.monthlyBookingCount, 'online booking')} this month`
    : 'Clients can book once your page is published.';
};

const CardButton = ({icon, label, ...touchableProps}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <AppIcon name={icon} size={17} color="onBrand" />
      <AppText variant="labelLarge" color="onBrand">
        {label}
      </AppText>
    </Touchable>
  );
};

const BookingPageCard = () => {
  const styles = useThemedStyles(createStyles);
  const {business} = useSession();
  const {InAppBrowser, serverUrl} = useAdapters();
  const {copyText, shareText} = useLinkActions();
  const isOnline = useIsOnline();
  const preview = useDisclosure();
  const bookingPageQuery = useGetBookingPageQuery();
  const {url, previewPath} = bookingPageQuery.data ?? {};

  return (
    <View style={styles.card}>
      <Row>
        <AppText variant="titleLarge" color="onBrand" style={styles.title}>
          {business.name}
        </AppText>
        <View style={styles.status}>
          <AppText variant="labelMedium" color="onBrand">
            {business.isPublished ? 'Live' : 'Not live'}
          </AppText>
        </View>
      </Row>
      <AppText variant="bodySmall" color="onBrand">
        {getStatusText(business, bookingPageQuery, isOnline)}
      </AppText>
      <Row isWrapping style={styles.buttons}>
        {!url && bookingPageQuery.isError ? (
          <CardButton icon="refresh" label="Reload link" onPress={() => bookingPageQuery.refetch()} />
        ) : (
          <>
            <CardButton icon="link-variant" label="Copy link" isDisabled={!url} onPress={() => copyText(url, 'Link')} />
            <CardButton icon="share-variant-outline" label="Share" isDisabled={!url} onPress={() => shareText(url)} />
            <CardButton icon="eye-outline" label="Preview" isDisabled={!url || !isOnline} onPress={preview.open} />
          </>
        )}
      </Row>
      {preview.isOpen && <InAppBrowser url={serverUrl + previewPath} title="Preview" onClose={preview.close} />}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    card: {gap: SPACING.xxs, padding: SPACING.card, borderRadius: RADIUS.card, backgroundColor: colors.brand},
    title: {flex: 1},
    status: {
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.brandOverlay,
    },
    buttons: {marginTop: SPACING.md},
    button: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      minHeight: SIZE.touchTarget,
      paddingHorizontal: SPACING.sm,
      borderRadius: RADIUS.full,
      backgroundColor: colors.brandOverlay,
    },
  });

export default BookingPageCard;
