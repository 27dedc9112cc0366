import {useForm} from 'react-hook-form';

import FormScreen from '../../components/forms/FormScreen';
import FormTextField from '../../components/forms/FormTextField';
import {useSaveBusiness} from '../../src/hooks/useSaveBusiness';
import {useSession} from '../../src/hooks/useSession';
import {restrictScreen} from '../staff/restrictScreen';

const TITLE = 'Link and description';

const BookingPageFormScreen = () => {
  const {slug, description} = useSession().business;
  const saveBusiness = useSaveBusiness();
  const form = useForm({defaultValues: {slug, description}});

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Save page"
      onSubmit={values => saveBusiness(values, 'Booking page saved')}>
      <FormTextField
        control={form.control}
        name="slug"
        label="Link"
        prefix="/book/"
        autoCapitalize="none"
        autoCorrect={false}
        hint="If you change it, old links and printed QR codes keep working."
        hasNextField
      />
      <FormTextField
        control={form.control}
        name="description"
        label="Description"
        type="multiline"
        placeholder="Who you help, and what a visit is like"
        hint="Shown on your page and in link previews."
      />
    </FormScreen>
  );
};

export default restrictScreen(BookingPageFormScreen, {title: TITLE, variant: 'modal'});
