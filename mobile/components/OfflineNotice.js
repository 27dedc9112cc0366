import Banner from './Banner';

/** `text` says what the missing connection means for the action at hand. */
const OfflineNotice = props => <Banner icon="cloud-off-outline" title="You’re offline." {...props} />;

export default OfflineNotice;
