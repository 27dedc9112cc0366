import {useSession} from './useSession';
import {useSnackbar} from './useSnackbar';
import {useUpdateBusinessMutation} from '../api/generated/endpoints';

/** Returns `saveBusiness(businessUpdate, confirmationText)`. Omitted fields keep their stored values. */
export const useSaveBusiness = () => {
  const businessId = useSession().business.id;
  const showSnackbar = useSnackbar();
  const [updateBusiness] = useUpdateBusinessMutation();

  return async (businessUpdate, confirmationText) => {
    await updateBusiness({businessId, businessUpdate}).unwrap();
    showSnackbar(confirmationText);
  };
};
