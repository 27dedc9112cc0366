import {ErrorBoundary} from 'react-error-boundary';

import EmptyState from './EmptyState';
import PrimaryButton from './PrimaryButton';
import ScreenLayout from './ScreenLayout';

const RenderErrorFallback = ({resetErrorBoundary}) => (
  <ScreenLayout>
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title="Something went wrong"
      text="Effleur ran into a problem. Everything you saved is safe.">
      <PrimaryButton label="Try again" onPress={() => resetErrorBoundary()} />
    </EmptyState>
  </ScreenLayout>
);

const AppErrorBoundary = ({children}) => (
  <ErrorBoundary FallbackComponent={RenderErrorFallback}>{children}</ErrorBoundary>
);

export default AppErrorBoundary;
