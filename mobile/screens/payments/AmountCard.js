import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Row from '../../components/Row';
import {useSession} from '../../src/hooks/useSession';
import {SPACING} from '../../src/theme/scales';
import {formatAmount} from '../../src/utils/money';

/** A large amount under the `heading` element, above `lines` (`[{label, amountCents}]`). Zero lines are omitted. */
const AmountCard = ({heading, amountText, caption, lines, children}) => {
  const {business} = useSession();
  const visibleLines = lines.filter(line => line.amountCents !== 0);

  return (
    <Card style={children ? styles.cardWithActions : null}>
      <View accessible style={styles.summary}>
        {heading}
        <AppText variant="displaySmall" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {amountText}
        </AppText>
        {caption ? (
          <AppText variant="bodyMedium" color="onSurfaceVariant" isCentered>
            {caption}
          </AppText>
        ) : null}
      </View>
      {visibleLines.length > 0 && <Divider />}
      {visibleLines.map(({label, amountCents}, index) => (
        <Row key={index} accessible>
          <AppText color="onSurfaceVariant" style={styles.label}>
            {label}
          </AppText>
          <AppText color="onSurfaceVariant" isTabular>
            {formatAmount(amountCents, business)}
          </AppText>
        </Row>
      ))}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  cardWithActions: {paddingBottom: SPACING.xs},
  summary: {alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xxs},
  label: {flex: 1},
});

export default AmountCard;
