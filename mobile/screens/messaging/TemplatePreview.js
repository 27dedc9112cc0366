import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import InitialsAvatar from '../../components/InitialsAvatar';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import {RADIUS, SPACING} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';
import {formatCount} from '../../src/utils/text';

const fillTemplate = (template, valuesByName) =>
  template.replace(/\{(\w+)\}/g, (placeholder, name) =>
    Object.hasOwn(valuesByName, name) ? valuesByName[name] : placeholder,
  );

/** `template` as an example client would read it. */
const TemplatePreview = ({template, placeholderExamples, isSms}) => {
  const styles = useThemedStyles(createStyles);
  const text = fillTemplate(template, placeholderExamples);

  return (
    <Card>
      <Row>
        <InitialsAvatar name={placeholderExamples.practice} size={28} />
        <AppText variant="titleSmall" numberOfLines={1} style={styles.sender}>
          {placeholderExamples.practice}
        </AppText>
        <Pill label="Preview" tone="neutral" />
      </Row>
      <View style={isSms && styles.bubble}>
        <AppText>{text}</AppText>
      </View>
      <AppText variant="bodySmall" color="onSurfaceMuted">
        {isSms
          ? `About ${formatCount(text.length, 'character')}`
          : 'We add the appointment’s details, a link to reschedule and a calendar invite.'}
      </AppText>
    </Card>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    sender: {flex: 1},
    bubble: {
      alignSelf: 'flex-start',
      maxWidth: '92%',
      paddingHorizontal: SPACING.card,
      paddingVertical: SPACING.md,
      borderRadius: RADIUS.card,
      borderTopLeftRadius: SPACING.xs,
      backgroundColor: colors.surfaceVariant,
    },
  });

export default TemplatePreview;
