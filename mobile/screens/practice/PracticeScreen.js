import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeading from '../../components/SectionHeading';

const PracticeScreen = ({navigation}) => (
  <ScreenLayout header={<ScreenHeader variant="tab" title="Practice" />}>
    <SectionHeading title="Your practice" />
    <RowGroup>
      <ListRow icon="spa-outline" title="Services" onPress={() => navigation.navigate('Services')} />
    </RowGroup>
  </ScreenLayout>
);

export default PracticeScreen;
