import QueryContent from './QueryContent';
import ScreenHeader from './ScreenHeader';
import ScreenLayout from './ScreenLayout';

/** QueryContent for `children` that render a whole screen. The loading and error states get a header of their own. */
const QueryScreen = ({title, variant, ...contentProps}) => (
  <QueryContent
    renderFallback={fallback => (
      <ScreenLayout header={<ScreenHeader title={title} variant={variant} />} hasInputs={false}>
        {fallback}
      </ScreenLayout>
    )}
    {...contentProps}
  />
);

export default QueryScreen;
