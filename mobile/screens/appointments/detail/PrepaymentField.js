import Banner from '../../../components/Banner';
import ChoiceRow from '../../../components/ChoiceRow';
import FieldFrame from '../../../components/forms/FieldFrame';
import RowGroup from '../../../components/RowGroup';

/** Shows the result of usePrepaymentChoice. It renders nothing when nothing was prepaid. */
const PrepaymentField = ({choice: {hasPrepayment, amountText, restriction, isRefunded, setIsRefunded}}) => {
  if (!hasPrepayment) {
    return null;
  }
  if (restriction) {
    return <Banner tone="info" icon="credit-card-outline" title={`${amountText} was prepaid.`} text={restriction} />;
  }
  return (
    <FieldFrame label={`${amountText} was prepaid`}>
      <RowGroup>
        <ChoiceRow icon="cash-refund" title="Refund it" isSelected={isRefunded} onPress={() => setIsRefunded(true)} />
        <ChoiceRow icon="cash-check" title="Keep it" isSelected={!isRefunded} onPress={() => setIsRefunded(false)} />
      </RowGroup>
    </FieldFrame>
  );
};

export default PrepaymentField;
