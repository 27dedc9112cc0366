import ErrorState from './ErrorState';
import SkeletonList from './SkeletonList';

/**
 * Calls `children` with the data of each RTK Query result in `queries`, once all have data for their current
 * arguments. Until then it renders `skeleton` or the error state, passed through `renderFallback`.
 */
const QueryContent = ({queries, skeleton = <SkeletonList />, renderFallback = fallback => fallback, children}) => {
  const pendingQueries = queries.filter(query => query.currentData === undefined);
  if (pendingQueries.length === 0) {
    return children(...queries.map(query => query.currentData));
  }

  const failedQueries = pendingQueries.filter(query => query.isError);
  if (failedQueries.length === 0) {
    return renderFallback(skeleton);
  }
  const retryQueries = () => failedQueries.forEach(query => query.refetch());
  return renderFallback(<ErrorState error={failedQueries[0].error} onRetry={retryQueries} />);
};

export default QueryContent;
