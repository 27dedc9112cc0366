import Banner from '../../components/Banner';
import {useSession} from '../../src/hooks/useSession';
import {formatShortDate} from '../../src/utils/dateFormats';

/** The shown alerts of `forms` that `openForm` lacks, so that its blank answer is not read as "none". */
const OtherFormAlerts = ({forms, openForm, onOpenForm}) => {
  const {timeZone} = useSession().business;
  return forms
    .map(form => ({form, alerts: form.alerts.filter(alert => !openForm.alerts.includes(alert))}))
    .filter(({form, alerts}) => form.showsAlerts && alerts.length > 0)
    .map(({form, alerts}) => (
      <Banner
        key={form.id}
        icon="clipboard-alert-outline"
        title={`Also reported on ${formatShortDate(form.createdAt, timeZone)}.`}
        text={`${alerts.join('. ')}.`}
        onPress={() => onOpenForm(form)}
      />
    ));
};

export default OtherFormAlerts;
