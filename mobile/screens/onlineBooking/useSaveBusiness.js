import {useUpdateBusinessMutation} from '../../src/api/generated/endpoints';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';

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
