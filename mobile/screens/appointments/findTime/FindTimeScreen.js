import {useState} from 'react';

import OpeningResults from './OpeningResults';
import DatePickerSheet from '../../../components/dates/DatePickerSheet';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import ScreenHeader from '../../../components/ScreenHeader';
import ScreenLayout from '../../../components/ScreenLayout';
import SegmentedControl from '../../../components/SegmentedControl';
import {useDisclosure} from '../../../src/hooks/useDisclosure';
import {useSession} from '../../../src/hooks/useSession';
import {formatCalendarDate} from '../../../src/utils/dateFormats';
import {getToday} from '../../../src/utils/dates';
import BookingQueryScreen from '../BookingQueryScreen';
import MemberRow from '../MemberRow';
import ServiceRow from '../ServiceRow';

const TITLE = 'Find a time';
const DAY_PART_OPTIONS = [
  {value: 'any', label: 'Any'},
  {value: 'morning', label: 'Morning'},
  {value: 'afternoon', label: 'Afternoon'},
  {value: 'evening', label: 'Evening'},
];

const OpeningSearch = ({services, members}) => {
  const today = getToday(useSession().business.timeZone);
  const datePicker = useDisclosure();
  const listProviders = ({memberIds}) => members.filter(member => memberIds.includes(member.id));
  const [serviceId, setServiceId] = useState(services.find(service => listProviders(service).length > 0)?.id);
  const [memberId, setMemberId] = useState(null);
  const [dayPart, setDayPart] = useState('any');
  const [startDate, setStartDate] = useState(today);

  const service = services.find(({id}) => id === serviceId) ?? services[0];
  const providers = listProviders(service);
  const provider = providers.find(({id}) => id === memberId);
  const search = {
    serviceId: service.id,
    memberId: provider?.id,
    dayPart: dayPart === 'any' ? undefined : dayPart,
    startDate,
  };

  return (
    // The key scrolls back to the top for later dates.
    <ScreenLayout key={startDate} header={<ScreenHeader variant="modal" title={TITLE} />}>
      <RowGroup>
        <ServiceRow services={services} value={service.id} onChange={setServiceId} />
        {providers.length > 1 && (
          <MemberRow members={providers} allowsAnyMember value={provider?.id ?? null} onChange={setMemberId} />
        )}
        <ListRow
          icon="calendar-start-outline"
          title={`From ${startDate === today ? 'today' : formatCalendarDate(startDate)}`}
          onPress={datePicker.open}
        />
      </RowGroup>
      <SegmentedControl label="Part of day" options={DAY_PART_OPTIONS} value={dayPart} onChange={setDayPart} />
      <OpeningResults search={search} providers={providers} onChangeStartDate={setStartDate} />
      <DatePickerSheet
        isOpen={datePicker.isOpen}
        onClose={datePicker.close}
        value={startDate}
        onChange={setStartDate}
      />
    </ScreenLayout>
  );
};

/** The next openings for a service across staff. */
const FindTimeScreen = () => (
  <BookingQueryScreen title={TITLE}>{catalog => <OpeningSearch {...catalog} />}</BookingQueryScreen>
);

export default FindTimeScreen;
