import {useController} from 'react-hook-form';

import CardFields from './CardFields';
import ChoiceChip from '../../components/ChoiceChip';
import Columns from '../../components/Columns';
import FieldFrame from '../../components/forms/FieldFrame';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import PaymentAccountRow from '../payments/PaymentAccountRow';
import {PAYMENT_METHODS} from '../payments/paymentTexts';
import ReaderRow from '../payments/ReaderRow';

const CHECKOUT_METHODS = ['in_person_card', 'reader', 'cash', 'external'];

const CardSource = ({form, method, account}) => {
  if (account.tokenizationUrl && method === 'in_person_card') {
    return <CardFields form={form} />;
  }
  return (
    <RowGroup>
      {!account.tokenizationUrl && <PaymentAccountRow account={account} />}
      {method === 'reader' && <ReaderRow />}
    </RowGroup>
  );
};

const MethodField = ({form, account}) => {
  const {field} = useController({control: form.control, name: 'method'});
  const selectMethod = method => {
    form.clearErrors();
    field.onChange(method);
  };

  return (
    <>
      <SectionHeading title="Pay with" />
      <FieldFrame hint={field.value === 'external' && 'For a check, a bank transfer or your own card terminal.'}>
        <Columns role="radiogroup" aria-label="Pay with">
          {CHECKOUT_METHODS.map(method => (
            <ChoiceChip
              key={method}
              icon={PAYMENT_METHODS[method].icon}
              label={PAYMENT_METHODS[method].label}
              isStacked
              isSelected={method === field.value}
              onPress={() => selectMethod(method)}
            />
          ))}
        </Columns>
      </FieldFrame>
      {PAYMENT_METHODS[field.value].isCard && <CardSource form={form} method={field.value} account={account} />}
    </>
  );
};

export default MethodField;
