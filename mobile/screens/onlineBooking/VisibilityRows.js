import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSaveBusiness} from '../../src/hooks/useSaveBusiness';
import {useSession} from '../../src/hooks/useSession';
import {useIsOnline} from '../../src/offline/useIsOnline';

const OFFLINE_ROW_PROPS = {isDisabled: true, subtitle: 'Connect to change this.'};

const VisibilityRows = () => {
  const {business} = useSession();
  const isOnline = useIsOnline();
  const unpublishDialog = useDisclosure();
  const saveBusiness = useSaveBusiness();
  const [saveSwitch, isSaving] = useAsyncAction(saveBusiness);
  const stateProps = isOnline ? {isDisabled: isSaving} : OFFLINE_ROW_PROPS;

  const handlePublishChange = isPublished =>
    isPublished ? saveSwitch({isPublished}, 'Your booking page is live') : unpublishDialog.open();

  const handleListingChange = directoryListed =>
    saveSwitch({directoryListed}, `Directory listing turned ${directoryListed ? 'on' : 'off'}`);

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="web"
          title="Publish page"
          subtitle="Anyone with your link can book."
          value={business.isPublished}
          onChange={handlePublishChange}
          {...stateProps}
        />
        <SwitchRow
          icon="store-search-outline"
          title="List in the directory"
          subtitle={business.isPublished ? 'New clients can find you.' : 'Starts once you publish.'}
          value={business.directoryListed}
          onChange={handleListingChange}
          {...stateProps}
        />
      </RowGroup>
      <ConfirmDialog
        isOpen={unpublishDialog.isOpen}
        onClose={unpublishDialog.close}
        title={`Unpublish ${business.name}?`}
        text="Clients won’t be able to book online. Existing appointments stay as they are."
        confirmLabel="Unpublish page"
        isDestructive
        onConfirm={() => saveBusiness({isPublished: false}, 'Booking page unpublished')}
      />
    </>
  );
};

export default VisibilityRows;
