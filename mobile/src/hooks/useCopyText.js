import {useAsyncAction} from './useAsyncAction';
import {useSnackbar} from './useSnackbar';
import {useAdapters} from '../adapters/adaptersContext';

/** Returns `copyText(text, label)`. `label` names the text in the snackbar. */
export const useCopyText = () => {
  const {clipboard} = useAdapters();
  const showSnackbar = useSnackbar();
  const [copyText] = useAsyncAction(async (text, label) => {
    await clipboard.writeText(text);
    showSnackbar(`${label} copied`);
  });
  return copyText;
};
