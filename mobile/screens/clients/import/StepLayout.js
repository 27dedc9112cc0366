import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import LinkButton from '../../../components/LinkButton';
import OfflineNotice from '../../../components/OfflineNotice';
import Row from '../../../components/Row';
import ScreenHeader from '../../../components/ScreenHeader';
import ScreenLayout from '../../../components/ScreenLayout';
import {useIsOnline} from '../../../src/offline/useIsOnline';
import {RADIUS, SPACING} from '../../../src/theme/scales';
import {useThemedStyles} from '../../../src/theme/useThemedStyles';

const STEP_NAMES = ['File', 'Columns', 'Preview', 'Result'];

/** The frame of each import step. `stepName` is one of STEP_NAMES. */
const StepLayout = ({stepName, onBack, footer, children}) => {
  const styles = useThemedStyles(createStyles);
  const isOnline = useIsOnline();
  const stepIndex = STEP_NAMES.indexOf(stepName);

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          variant="modal"
          title="Import clients"
          actions={onBack && <LinkButton label="Back" onPress={onBack} />}>
          <Row accessible role="progressbar" aria-label={`Step ${stepIndex + 1} of ${STEP_NAMES.length}`} gap="xs">
            {STEP_NAMES.map((name, index) => (
              <View key={name} style={styles.step}>
                <View style={[styles.bar, index <= stepIndex && styles.reachedBar]} />
                <AppText
                  variant="labelSmall"
                  color={index === stepIndex ? 'primary' : 'onSurfaceMuted'}
                  maxFontSizeMultiplier={1.3}>
                  {name}
                </AppText>
              </View>
            ))}
          </Row>
        </ScreenHeader>
      }
      footer={footer}>
      {!isOnline && <OfflineNotice text="Importing needs a connection." />}
      {children}
    </ScreenLayout>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    step: {flex: 1, gap: SPACING.xs},
    bar: {height: SPACING.xs, borderRadius: RADIUS.full, backgroundColor: colors.outlineVariant},
    reachedBar: {backgroundColor: colors.primary},
  });

export default StepLayout;
