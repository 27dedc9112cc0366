import SyncCorrectionScreen from '../../screens/sync/SyncCorrectionScreen';
import SyncReviewScreen from '../../screens/sync/SyncReviewScreen';

export const SYNC_ROUTES = [
  {kind: 'modal', name: 'SyncReview', component: SyncReviewScreen, path: 'sync'},
  {kind: 'modal', name: 'SyncCorrection', component: SyncCorrectionScreen, path: 'sync/:changeId'},
];
