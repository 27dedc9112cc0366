import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {CANCEL, KEEP} from './choices';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {buildMemberOption} from '../../components/memberOptions';
import OptionSheet from '../../components/overlays/OptionSheet';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSession} from '../../src/hooks/useSession';
import {getContainerColor} from '../../src/theme/colors';
import {RADIUS, SIZE, SPACING} from '../../src/theme/scales';
import {formatRelativeDateTime} from '../../src/utils/dateFormats';
import {formatCompactAmount} from '../../src/utils/money';
import {getFirstName, joinDetails} from '../../src/utils/text';
import {useShortenMemberName} from '../staff/useShortenMemberName';

const listOptions = ({appointment, freeMemberIds, isLimitedByBlock}, members, business) => [
  ...members
    .filter(member => freeMemberIds.includes(member.id))
    .map(member => ({
      ...buildMemberOption(member),
      label: `Reassign to ${member.displayName}`,
      subtitle: `Offers ${appointment.serviceName} and is free`,
      tone: 'success',
    })),
  {
    value: CANCEL,
    label:
      appointment.paidCents > 0
        ? `Cancel and refund ${formatCompactAmount(appointment.paidCents, business)}`
        : 'Cancel and invite to rebook',
    subtitle: freeMemberIds.length === 0 && !isLimitedByBlock && 'Nobody else who offers this is free then',
    icon: 'cancel',
    tone: 'error',
  },
  {value: KEEP, label: 'Leave as booked', subtitle: 'Decide later', icon: 'clock-outline', tone: 'neutral'},
];

const Caution = ({icon, text}) => (
  <Row gap="xs">
    <AppIcon name={icon} size={16} color="warning" />
    <AppText variant="bodySmall" color="warning" style={styles.text}>
      {text}
    </AppText>
  </Row>
);

/** One affected appointment, with a button that shows and changes its `choice`. */
const ProposalCard = ({proposal, members, choice, onChange}) => {
  const {colors} = useTheme();
  const {business} = useSession();
  const shortenMemberName = useShortenMemberName();
  const sheet = useDisclosure();
  const {clientName, serviceName, memberName, startsAt} = proposal.appointment;
  const startText = formatRelativeDateTime(startsAt, business.timeZone);
  const options = listOptions(proposal, members, business);
  const {label, tone, icon = 'account-switch-outline'} = options.find(option => option.value === choice);

  return (
    <Card>
      <View accessible>
        <AppText variant="titleMedium">{clientName}</AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {joinDetails(startText, `${serviceName} with ${shortenMemberName(memberName)}`)}
        </AppText>
      </View>
      <Touchable
        aria-label={`${clientName}, ${startText}: ${label}`}
        onPress={sheet.open}
        style={[styles.choice, {backgroundColor: getContainerColor(colors, tone)}]}>
        <AppIcon name={icon} color={tone} />
        <AppText variant="titleSmall" color={tone} style={styles.text}>
          {label}
        </AppText>
        <AppIcon name="chevron-down" color={tone} />
      </Touchable>
      {!proposal.hasClientEmail && choice !== KEEP && (
        <Caution icon="phone-outline" text={`No email on file. Tell ${getFirstName(clientName)} yourself.`} />
      )}
      {proposal.isLimitedByBlock && (
        <Caution icon="account-cancel-outline" text="A free colleague isn’t offered, because this client is blocked." />
      )}
      <OptionSheet
        title={clientName}
        options={options}
        value={choice}
        onChange={onChange}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.input,
  },
  text: {flex: 1},
});

export default ProposalCard;
