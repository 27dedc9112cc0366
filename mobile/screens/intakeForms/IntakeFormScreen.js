import FormAlertsCard from './FormAlertsCard';
import FormAnswers from './FormAnswers';
import OtherFormAlerts from './OtherFormAlerts';
import {useClientFormsQuery} from './useClientFormsQuery';
import ErrorState from '../../components/ErrorState';
import InitialsAvatar from '../../components/InitialsAvatar';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import QueryContent from '../../components/QueryContent';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import {useGetClientQuery} from '../../src/api/generated/endpoints';
import {useSession} from '../../src/hooks/useSession';
import {formatRelativeDate} from '../../src/utils/dateFormats';
import {joinDetails} from '../../src/utils/text';

/** Shows the form `formId`, or else the client's latest. */
const IntakeFormScreen = ({route, navigation}) => {
  const {clientId, formId} = route.params;
  const {timeZone} = useSession().business;
  const formsQuery = useClientFormsQuery(clientId);
  const clientQuery = useGetClientQuery({clientId});

  const renderForm = ({items: forms}, client) => {
    const form = formId ? forms.find(({id}) => id === formId) : forms[0];
    if (!form) {
      return <ErrorState error={{code: 'not_found'}} />;
    }
    const sourceText = form.isFromAppointmentLink ? 'From a booking' : 'From a staff link';
    return (
      <>
        <ListRow
          leading={<InitialsAvatar name={client.fullName} size={40} />}
          title={client.fullName}
          subtitle={joinDetails(formatRelativeDate(form.createdAt, timeZone), sourceText)}
          trailing={
            form === forms[0] ? <Pill label="Latest" tone="success" /> : <Pill label="Earlier" tone="neutral" />
          }
        />
        {form.alerts.length > 0 && <FormAlertsCard form={form} />}
        <OtherFormAlerts forms={forms} openForm={form} onOpenForm={({id}) => navigation.setParams({formId: id})} />
        <FormAnswers form={form} />
      </>
    );
  };

  return (
    <ScreenLayout
      header={<ScreenHeader title="Health form" />}
      offlineSubject="this saved form"
      onRefresh={formsQuery.refetch}>
      <QueryContent queries={[formsQuery, clientQuery]}>{renderForm}</QueryContent>
    </ScreenLayout>
  );
};

export default IntakeFormScreen;
