import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';

import {listCountryOptions, listCurrencyOptions, listTimeZoneOptions} from '../../src/utils/regions';
import Columns from '../Columns';
import FormSelectField from './FormSelectField';

/** The fields countryCode, currency and timeZone of a business. */
const RegionFields = ({control, namePrefix = ''}) => {
  const countryCode = useWatch({control, name: `${namePrefix}countryCode`});
  const countryOptions = useMemo(() => listCountryOptions(), []);
  const currencyOptions = useMemo(() => listCurrencyOptions(), []);
  const timeZoneOptions = useMemo(() => listTimeZoneOptions(countryCode), [countryCode]);

  return (
    <>
      <Columns>
        <FormSelectField control={control} name={`${namePrefix}countryCode`} label="Country" options={countryOptions} />
        <FormSelectField control={control} name={`${namePrefix}currency`} label="Currency" options={currencyOptions} />
      </Columns>
      <FormSelectField
        control={control}
        name={`${namePrefix}timeZone`}
        label="Time zone"
        hint="Your calendar and booking page always use this time zone."
        options={timeZoneOptions}
      />
    </>
  );
};

export default RegionFields;
