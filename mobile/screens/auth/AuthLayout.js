import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import SubmitButton from '../../components/forms/SubmitButton';
import IconButton from '../../components/IconButton';
import ScreenLayout from '../../components/ScreenLayout';
import {RADIUS, SPACING} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';

/** One step of signing in. The remaining props go to the SubmitButton. */
const AuthLayout = ({icon, title, text, children, ...buttonProps}) => {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  // A deep link opens the screen with no history while nobody is signed in.
  const closeScreen = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('SignIn'));

  return (
    <ScreenLayout footer={<SubmitButton {...buttonProps} />}>
      <View style={styles.heading}>
        <View style={styles.backButton}>
          <IconButton icon="chevron-left" label="Back" size={28} onPress={closeScreen} />
        </View>
        <View style={styles.badge}>
          <AppIcon name={icon} size={32} color="primary" />
        </View>
        <AppText role="heading" variant="headlineMedium" isCentered>
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {text}
        </AppText>
      </View>
      {children}
    </ScreenLayout>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    heading: {gap: SPACING.sm, paddingTop: SPACING.xl, paddingBottom: SPACING.lg},
    backButton: {position: 'absolute', top: 0, left: -SPACING.lg},
    badge: {
      alignSelf: 'center',
      marginBottom: SPACING.xs,
      padding: SPACING.page,
      borderRadius: RADIUS.full,
      backgroundColor: colors.primaryContainer,
    },
  });

export default AuthLayout;
