import {useState} from 'react';

import BlockSheet from './BlockSheet';
import {useBookingBlocksQuery} from './useBookingBlocksQuery';
import Banner from '../../components/Banner';

const sharesContact = (block, client) => ['email', 'phone'].some(name => block[name] && block[name] === client[name]);

/** A banner for each block of `client`, or of another record with their email or phone. Renders nothing without any. */
const BookingBlockBanner = ({client}) => {
  const allBlocks = useBookingBlocksQuery().currentData?.items ?? [];
  const blocks = allBlocks.filter(block => block.clientId === client.id || sharesContact(block, client));
  const [openBlock, setOpenBlock] = useState(null);

  return (
    <>
      {blocks.map(block => (
        <Banner
          key={block.id}
          tone="error"
          icon="account-cancel-outline"
          title={`Blocked from booking ${block.memberName ? `${block.memberName} online` : 'online'}.`}
          text={block.clientId === client.id ? undefined : `Same email or phone as ${block.clientName}.`}
          onPress={() => setOpenBlock(block)}
        />
      ))}
      {openBlock && <BlockSheet block={openBlock} onClose={() => setOpenBlock(null)} />}
    </>
  );
};

export default BookingBlockBanner;
