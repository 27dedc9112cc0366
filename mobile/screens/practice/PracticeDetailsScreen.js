import {useForm, useWatch} from 'react-hook-form';

import Banner from '../../components/Banner';
import Columns from '../../components/Columns';
import FormScreen from '../../components/forms/FormScreen';
import FormTextField from '../../components/forms/FormTextField';
import RegionFields from '../../components/forms/RegionFields';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import {useSaveBusiness} from '../../src/hooks/useSaveBusiness';
import {useSession} from '../../src/hooks/useSession';
import {formatPhone} from '../../src/utils/text';
import {restrictScreen} from '../staff/restrictScreen';

const TITLE = 'Practice details';

const buildFormValues = business => {
  const {name, contactEmail, streetAddress, city, region, postalCode, countryCode, currency, timeZone} = business;
  const phone = business.phone && formatPhone(business.phone, countryCode);
  return {name, phone, contactEmail, streetAddress, city, region, postalCode, countryCode, currency, timeZone};
};

const PracticeDetailsScreen = ({navigation}) => {
  const {business, member} = useSession();
  const saveBusiness = useSaveBusiness();
  const form = useForm({defaultValues: buildFormValues(business)});
  const {control} = form;
  const timeZone = useWatch({control, name: 'timeZone'});
  const nameProps = {control, type: 'name', hasNextField: true};

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Save details"
      onSubmit={businessUpdate => saveBusiness(businessUpdate, 'Practice details saved')}>
      <FormTextField {...nameProps} name="name" label="Practice name" />
      <FormTextField control={control} name="phone" label="Phone" type="phone" autoComplete="tel" />
      <FormTextField
        control={control}
        name="contactEmail"
        label="Contact email"
        type="email"
        hint="Clients see this address and can reply to it."
        hasNextField
      />

      <SectionHeading title="Address" />
      <FormTextField {...nameProps} name="streetAddress" label="Street address" autoComplete="street-address" />
      <FormTextField {...nameProps} name="city" label="City" />
      <Columns>
        <FormTextField {...nameProps} name="region" label="State or region" />
        <FormTextField
          control={control}
          name="postalCode"
          label="Postal code"
          autoCapitalize="characters"
          autoComplete="postal-code"
        />
      </Columns>

      <SectionHeading title="Region" />
      <RegionFields control={control} />
      {timeZone !== business.timeZone && (
        <Banner
          title="Check your calendar afterwards."
          text="Booked appointments don’t move, so they may show at a different clock time."
        />
      )}

      {member.role === 'owner' && (
        <RowGroup>
          <ListRow
            icon="delete-outline"
            tone="error"
            title="Delete practice"
            onPress={() => navigation.navigate('DeletePractice')}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
};

export default restrictScreen(PracticeDetailsScreen, {title: TITLE, variant: 'modal'});
