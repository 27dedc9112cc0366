import EmptyState from '../../components/EmptyState';
import BottomSheet from '../../components/overlays/BottomSheet';
import PrimaryButton from '../../components/PrimaryButton';
import ReaderProblem from '../payments/ReaderProblem';

const ReaderPromptSheet = ({readerPrompt: {isOpen, readerError, close}, amountText, onRetry}) => (
  <BottomSheet title="Card reader" isOpen={isOpen} onClose={close}>
    {readerError ? (
      <ReaderProblem problem={readerError.problem} onRetry={onRetry} />
    ) : (
      <EmptyState
        icon="contactless-payment"
        title="Tap, insert or swipe"
        text={`The card will be charged ${amountText}.`}>
        <PrimaryButton label="Cancel" tone="neutral" isTonal onPress={close} />
      </EmptyState>
    )}
  </BottomSheet>
);

export default ReaderPromptSheet;
