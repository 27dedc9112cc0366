import {useAdapters} from '../../src/adapters/adaptersContext';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';

/** Returns `copyText(text, label)`, where `label` names the text in the snackbar, and `shareText(text)`. */
export const useLinkActions = () => {
  const {clipboard, sharing} = useAdapters();
  const {business} = useSession();
  const showSnackbar = useSnackbar();

  const [copyText] = useAsyncAction(async (text, label) => {
    await clipboard.writeText(text);
    showSnackbar(`${label} copied`);
  });
  const [shareText] = useAsyncAction(text => sharing.shareText({title: `Book at ${business.name}`, text}));

  return {copyText, shareText};
};
