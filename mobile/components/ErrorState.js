import EmptyState from './EmptyState';
import PrimaryButton from './PrimaryButton';
import {getErrorText, isConnectionError} from '../src/api/apiErrors';

const CONNECTION_DISPLAY = {icon: 'cloud-off-outline', tone: 'warning', title: 'No connection'};
const DEFAULT_DISPLAY = {icon: 'alert-circle-outline', tone: 'error', title: 'This didn’t load'};
// Repeating these requests gives the same answer.
const PERMANENT_DISPLAYS_BY_CODE = {
  access_denied: {icon: 'lock-outline', tone: 'neutral', title: 'No access'},
  not_found: {icon: 'magnify-close', tone: 'neutral', title: 'Not found'},
};

const ErrorState = ({error, onRetry, isRetrying}) => {
  const permanentDisplay = PERMANENT_DISPLAYS_BY_CODE[error.code];
  const display = permanentDisplay ?? (isConnectionError(error) ? CONNECTION_DISPLAY : DEFAULT_DISPLAY);
  return (
    <EmptyState {...display} text={getErrorText(error)}>
      {!permanentDisplay && <PrimaryButton label="Try again" isTonal isBusy={isRetrying} onPress={() => onRetry()} />}
    </EmptyState>
  );
};

export default ErrorState;
