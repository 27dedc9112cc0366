import Banner from '../../components/Banner';

const FIRST_SENTENCE_PATTERN = /^(.*?(?:[.!](?=\s)|$))\s*([^]*)/m;

/** The practice's alerts for `client`, and those from the client's own health form. Renders nothing without any. */
const MedicalAlertBanner = ({client}) => {
  const {medicalAlerts = '', reportedAlerts} = client;
  const [, firstSentence, remainingText] = medicalAlerts.match(FIRST_SENTENCE_PATTERN);

  return (
    <>
      {medicalAlerts ? <Banner title={firstSentence} text={remainingText} /> : null}
      {reportedAlerts ? (
        <Banner icon="clipboard-alert-outline" title="Reported by the client:" text={reportedAlerts} />
      ) : null}
    </>
  );
};

export default MedicalAlertBanner;
