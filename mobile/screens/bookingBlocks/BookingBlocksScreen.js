import {useState} from 'react';

import BlockSheet from './BlockSheet';
import {formatBlockScope} from './blockTexts';
import {useBookingBlocksQuery} from './useBookingBlocksQuery';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import GroupedList from '../../components/GroupedList';
import InitialsAvatar from '../../components/InitialsAvatar';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import PrimaryButton from '../../components/PrimaryButton';
import QueryContent from '../../components/QueryContent';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SkeletonList from '../../components/SkeletonList';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import ClientPickerSheet from '../clients/ClientPickerSheet';

const EFFECT_TEXT = 'A blocked client who tries to book online is only asked to contact you.';

const BookingBlocksScreen = ({navigation}) => {
  const blocksQuery = useBookingBlocksQuery();
  const picker = useDisclosure();
  const [openBlock, setOpenBlock] = useState(null);

  const renderBlock = block => (
    <ListRow
      leading={<InitialsAvatar name={block.clientName} />}
      title={block.clientName}
      subtitle={formatBlockScope(block)}
      trailing={block.isClientDeleted && <Pill label="Deleted" tone="neutral" />}
      onPress={() => setOpenBlock(block)}
    />
  );

  const renderList = ({items: blocks}) =>
    blocks.length === 0 ? (
      <EmptyState icon="shield-check-outline" title="No one is blocked" text={EFFECT_TEXT} />
    ) : (
      <GroupedList
        items={blocks}
        header={<Banner tone="info" icon="shield-check-outline" text={EFFECT_TEXT} />}
        renderRow={renderBlock}
        onRefresh={blocksQuery.refetch}
      />
    );

  return (
    <ScreenLayout
      header={<ScreenHeader title="Blocked clients" />}
      footer={<PrimaryButton icon="account-cancel-outline" label="Block a client" isTonal onPress={picker.open} />}
      offlineSubject="your blocked clients"
      isScrollable={false}>
      <QueryContent queries={[blocksQuery]} skeleton={<SkeletonList rowCount={3} isPadded />}>
        {renderList}
      </QueryContent>
      {openBlock && <BlockSheet block={openBlock} onClose={() => setOpenBlock(null)} />}
      <ClientPickerSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        onSelect={client => navigation.navigate('BlockClient', {clientId: client.id})}
      />
    </ScreenLayout>
  );
};

export default BookingBlocksScreen;
