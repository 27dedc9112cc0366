import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import {useServicesQuery} from '../../src/hooks/practiceQueries';
import {usePreference} from '../../src/hooks/usePreference';
import {useSession} from '../../src/hooks/useSession';
import {CONTENT_COLUMN, SPACING} from '../../src/theme/scales';

/** The steps to a first online booking. It renders nothing once they are done or the owner has hidden it. */
const SetupChecklist = ({hasWorkHours}) => {
  const {navigate} = useNavigation();
  const {business, member} = useSession();
  const services = useServicesQuery().currentData?.items;
  const [isHidden, setIsHidden] = usePreference(`isSetupChecklistHidden:${business.id}`, false);

  const steps = [
    {
      icon: 'spa-outline',
      title: 'Add a service',
      isDone: services?.length > 0,
      onPress: () => navigate('ServiceForm'),
    },
    {
      icon: 'clock-outline',
      title: 'Set your hours',
      isDone: hasWorkHours,
      onPress: () => navigate('WorkHoursForm', {memberId: member.id}),
    },
    {
      icon: 'web',
      title: 'Publish your booking page',
      isDone: business.isPublished,
      onPress: () => navigate('BookingPageSettings'),
    },
  ];
  const doneCount = steps.filter(step => step.isDone).length;

  if (!services || isHidden || doneCount === steps.length) {
    return null;
  }
  return (
    <ScrollView style={styles.container} contentContainerStyle={styles.content}>
      <RowGroup>
        <Row style={styles.heading}>
          <View style={styles.headingText}>
            <AppText role="heading" aria-level={2} variant="titleLarge">
              Get ready for bookings
            </AppText>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {`${doneCount} of ${steps.length} steps done`}
            </AppText>
          </View>
          <IconButton
            icon="close"
            label="Hide checklist"
            color="onSurfaceMuted"
            size={20}
            onPress={() => setIsHidden(true)}
          />
        </Row>
        {steps.map(({isDone, ...step}) =>
          isDone ? (
            <ListRow key={step.title} icon="check" tone="success" title={step.title} value="Done" />
          ) : (
            <ListRow key={step.title} {...step} />
          ),
        )}
      </RowGroup>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 0},
  content: {...CONTENT_COLUMN, paddingVertical: SPACING.page},
  heading: {marginRight: -SPACING.md, paddingVertical: SPACING.lg},
  headingText: {flex: 1},
});

export default SetupChecklist;
