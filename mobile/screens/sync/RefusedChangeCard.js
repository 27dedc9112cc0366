import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import ChangeResolution from './ChangeResolution';
import {
  CHANGE_ICONS,
  formatChangeSubtitle,
  formatNoteText,
  formatRefusalReason,
  getChangeLabel,
  getChangeTitle,
  listEnteredFields,
} from './changeTexts';
import LabeledText from './LabeledText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import LinkButton from '../../components/LinkButton';
import ListRow from '../../components/ListRow';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import Row from '../../components/Row';
import {useCopyText} from '../../src/hooks/useCopyText';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSession} from '../../src/hooks/useSession';
import {discardChange} from '../../src/offline/review';
import {SPACING} from '../../src/theme/scales';

const RefusedChangeCard = ({change}) => {
  const dispatch = useDispatch();
  const copyText = useCopyText();
  const {business} = useSession();
  const {timeZone} = business;
  const discardDialog = useDisclosure();
  const isNote = change.kind === 'note';
  const title = getChangeTitle(change);
  return (
    <Card style={styles.card}>
      <ListRow
        icon={CHANGE_ICONS[change.kind]}
        title={title}
        subtitle={isNote ? formatChangeSubtitle(change, timeZone) : getChangeLabel(change)}
      />
      <Banner tone="error" icon="alert-circle-outline" text={formatRefusalReason(change, timeZone)} />
      {listEnteredFields(change, business).map(([label, text]) => (
        <LabeledText key={label} label={label} text={text} />
      ))}
      <ChangeResolution change={change} />
      <Row gap="xl" isWrapping style={styles.links}>
        {isNote && (
          <LinkButton icon="content-copy" label="Copy text" onPress={() => copyText(formatNoteText(change), 'Note')} />
        )}
        <LinkButton icon="delete-outline" label="Discard" color="error" onPress={discardDialog.open} />
      </Row>
      <ConfirmDialog
        isOpen={discardDialog.isOpen}
        onClose={discardDialog.close}
        title={`Discard this ${isNote ? 'note' : 'change'} for ${title}?`}
        text="It exists only on this device, so you can’t get it back."
        confirmLabel={isNote ? 'Discard note' : 'Discard change'}
        cancelLabel="Keep it"
        isDestructive
        onConfirm={() => dispatch(discardChange(change))}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.md, paddingVertical: SPACING.xs},
  links: {justifyContent: 'center'},
});

export default RefusedChangeCard;
