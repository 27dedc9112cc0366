import {useController, useWatch} from 'react-hook-form';

import TimeField from './TimeField';
import Columns from '../../components/Columns';
import FormDateField from '../../components/forms/FormDateField';
import FormSwitchRow from '../../components/forms/FormSwitchRow';
import RowGroup from '../../components/RowGroup';

const FormTimeField = ({control, name, label}) => {
  const {field} = useController({control, name});
  return <TimeField title={label} label={label} value={field.value} onChange={field.onChange} />;
};

/** The fields of timeOffFormValues.js. */
const PeriodFields = ({form}) => {
  const {control} = form;
  const isAllDay = useWatch({control, name: 'isAllDay'});

  const advanceEndDate = () => {
    const {startDate, endDate} = form.getValues();
    if (endDate < startDate) {
      form.setValue('endDate', startDate);
    }
  };

  return (
    <>
      <RowGroup>
        <FormSwitchRow control={control} name="isAllDay" icon="weather-sunny" title="All day" />
      </RowGroup>
      <Columns>
        <FormDateField control={control} name="startDate" label="First day" rules={{onChange: advanceEndDate}} />
        <FormDateField control={control} name="endDate" label="Last day" />
      </Columns>
      {!isAllDay && (
        <Columns>
          <FormTimeField control={control} name="startMin" label="From" />
          <FormTimeField control={control} name="endMin" label="Until" />
        </Columns>
      )}
    </>
  );
};

export default PeriodFields;
