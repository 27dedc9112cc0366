import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import {listAnswerSections} from './answerSections';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import {useSession} from '../../src/hooks/useSession';
import {SPACING} from '../../src/theme/scales';
import {formatRelativeDateTime} from '../../src/utils/dateFormats';
import {formatPhone, joinDetails} from '../../src/utils/text';
import {useOpenContact} from '../clients/useOpenContact';

const AnswerRow = ({label, text}) => (
  <View accessible style={styles.answer}>
    <AppText variant="bodySmall" color="onSurfaceVariant">
      {label}
    </AppText>
    <AppText selectable variant={text ? 'titleSmall' : 'bodyLarge'} color={text ? 'onSurface' : 'onSurfaceMuted'}>
      {text || 'None given'}
    </AppText>
  </View>
);

const EmergencyContactRow = ({name, phone}) => {
  const openContact = useOpenContact();
  const {countryCode} = useSession().business;

  return phone ? (
    <ListRow
      icon="phone-outline"
      title={name || 'No name given'}
      subtitle={`Call ${formatPhone(phone, countryCode)}`}
      onPress={() => openContact('call', phone)}
    />
  ) : (
    <ListRow icon="phone-off-outline" tone="neutral" title={name || 'None given'} />
  );
};

/** Every answer of `form`, and the consent as it was signed. */
const FormAnswers = ({form}) => {
  const {timeZone} = useSession().business;
  return (
    <>
      {listAnswerSections(form).map(({title, answers}) => (
        <Fragment key={title}>
          <SectionHeading title={title} />
          <RowGroup>
            {answers.map(answer => (
              <AnswerRow key={answer.label} {...answer} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <SectionHeading title="Emergency contact" />
      <RowGroup>
        <EmergencyContactRow name={form.emergencyName} phone={form.emergencyPhone} />
      </RowGroup>
      <SectionHeading title="Consent" />
      <Card>
        <AppText selectable variant="bodyMedium" color="onSurfaceVariant">
          {form.consentText}
        </AppText>
        <Divider />
        <View accessible>
          <AppText variant="titleLarge" style={styles.signature}>
            {form.signature}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceMuted">
            {joinDetails('Typed signature', formatRelativeDateTime(form.createdAt, timeZone))}
          </AppText>
        </View>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  answer: {gap: SPACING.xxs, paddingVertical: SPACING.md},
  signature: {fontStyle: 'italic', fontWeight: '400'},
});

export default FormAnswers;
