import {useState} from 'react';

import QrCodeSheet from './QrCodeSheet';
import {useLinkActions} from './useLinkActions';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import ListRow from '../../components/ListRow';
import BottomSheet from '../../components/overlays/BottomSheet';
import PrimaryButton from '../../components/PrimaryButton';
import RowGroup from '../../components/RowGroup';
import {useDisclosure} from '../../src/hooks/useDisclosure';

const CHANNELS = [
  {
    fieldName: 'facebookUrl',
    icon: 'facebook',
    title: 'Facebook link',
    instructions: 'Use it in posts, or for your page’s Book now button. These bookings show Facebook as their source.',
  },
  {
    fieldName: 'websiteUrl',
    icon: 'link-variant',
    title: 'Website link',
    instructions: 'Use it for a button on your own site. These bookings show Website as their source.',
  },
  {
    fieldName: 'embedSnippet',
    icon: 'code-tags',
    title: 'Embed code',
    instructions: 'Paste it into an HTML block on your own site, and clients book without leaving it.',
  },
];

const ChannelSheet = ({channel, text, onClose}) => {
  const {copyText, shareText} = useLinkActions();
  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={channel.title}
      footer={
        <Columns>
          <PrimaryButton icon="share-variant-outline" label="Send" isTonal onPress={() => shareText(text)} />
          <PrimaryButton icon="content-copy" label="Copy" onPress={() => copyText(text, channel.title)} />
        </Columns>
      }>
      <AppText color="onSurfaceVariant">{channel.instructions}</AppText>
      <Card>
        <AppText variant="bodyMedium" selectable>
          {text}
        </AppText>
      </Card>
    </BottomSheet>
  );
};

const ShareRows = ({bookingPage}) => {
  const [openChannel, setOpenChannel] = useState(null);
  const qrCodeSheet = useDisclosure();

  return (
    <>
      <RowGroup>
        {CHANNELS.map(channel => (
          <ListRow
            key={channel.title}
            icon={channel.icon}
            title={channel.title}
            onPress={() => setOpenChannel(channel)}
          />
        ))}
        <ListRow icon="qrcode" title="QR code" onPress={qrCodeSheet.open} />
      </RowGroup>
      {openChannel && (
        <ChannelSheet
          channel={openChannel}
          text={bookingPage[openChannel.fieldName]}
          onClose={() => setOpenChannel(null)}
        />
      )}
      <QrCodeSheet qrCodePath={bookingPage.qrCodePath} isOpen={qrCodeSheet.isOpen} onClose={qrCodeSheet.close} />
    </>
  );
};

export default ShareRows;
