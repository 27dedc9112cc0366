import {useWaitlistQueries} from './useWaitlistQueries';
import WaitlistForm from './WaitlistForm';
import QueryScreen from '../../components/QueryScreen';

const WaitlistFormScreen = ({route}) => {
  const entryId = route.params?.entryId;
  const title = entryId ? 'Edit request' : 'Add to waitlist';

  return (
    <QueryScreen title={title} variant="modal" queries={useWaitlistQueries()}>
      {(entryPage, servicePage, memberPage) => (
        <WaitlistForm
          title={title}
          entry={entryPage.items.find(entry => entry.id === entryId)}
          services={servicePage.items.filter(service => service.onlineBookable && !service.archived)}
          members={memberPage.items.filter(member => member.status === 'active')}
        />
      )}
    </QueryScreen>
  );
};

export default WaitlistFormScreen;
