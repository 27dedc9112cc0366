import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';

import MemberOpenings from './MemberOpenings';
import EmptyState from '../../../components/EmptyState';
import PrimaryButton from '../../../components/PrimaryButton';
import QueryContent from '../../../components/QueryContent';
import RowGroup from '../../../components/RowGroup';
import SectionHeading from '../../../components/SectionHeading';
import {useListOpeningsQuery} from '../../../src/api/generated/endpoints';
import {useSession} from '../../../src/hooks/useSession';
import {useIsOnline} from '../../../src/offline/useIsOnline';
import {formatRelativeDate} from '../../../src/utils/dateFormats';
import {addDays} from '../../../src/utils/dates';
import {useLiveQueryArguments} from '../useLiveQueryArguments';

const SEARCHED_DAY_COUNT = 91;
const NO_OPENINGS_TEXT = 'Nothing is free in these three months. Try another part of the day, or check work hours.';
const NO_PROVIDERS_TEXT = 'Nobody you can book offers this service. Choose another one.';

/** The openings of `providers` that match `search`, by date. Choosing one opens the appointment form. */
const OpeningResults = ({search, providers, onChangeStartDate}) => {
  const navigation = useNavigation();
  const {timeZone} = useSession().business;
  const isOnline = useIsOnline();
  const openingsQuery = useListOpeningsQuery(...useLiveQueryArguments({...search, dayCount: SEARCHED_DAY_COUNT}));

  const renderMemberOpenings = ({memberId, starts}) => {
    const member = providers.find(({id}) => id === memberId);
    const openForm = startsAt =>
      navigation.replace('AppointmentForm', {serviceId: search.serviceId, memberId, startsAt});
    return member && <MemberOpenings key={memberId} member={member} starts={starts} onSelect={openForm} />;
  };

  const renderOpenings = ({items: openings}) => {
    if (openings.length === 0) {
      const text = providers.length > 0 ? NO_OPENINGS_TEXT : NO_PROVIDERS_TEXT;
      return <EmptyState icon="calendar-search" title="No openings" text={text} />;
    }
    const dates = [...new Set(openings.map(opening => opening.localDate))];
    const openingsByDate = dates.map(date => openings.filter(opening => opening.localDate === date));
    return (
      <>
        {openingsByDate.map(dayOpenings => (
          <Fragment key={dayOpenings[0].localDate}>
            <SectionHeading title={formatRelativeDate(dayOpenings[0].starts[0], timeZone)} />
            <RowGroup>{dayOpenings.map(renderMemberOpenings)}</RowGroup>
          </Fragment>
        ))}
        <PrimaryButton
          label="Show later dates"
          isTonal
          onPress={() => onChangeStartDate(addDays(dates[dates.length - 1], 1))}
        />
      </>
    );
  };

  return isOnline ? (
    <QueryContent queries={[openingsQuery]}>{renderOpenings}</QueryContent>
  ) : (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title="You’re offline"
      text="Finding a time needs a connection. You can still book a time that looks free in your calendar.">
      <PrimaryButton
        label="New appointment"
        isTonal
        onPress={() => navigation.replace('AppointmentForm', {serviceId: search.serviceId})}
      />
    </EmptyState>
  );
};

export default OpeningResults;
