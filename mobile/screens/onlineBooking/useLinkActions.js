import {useAdapters} from '../../src/adapters/adaptersContext';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useCopyText} from '../../src/hooks/useCopyText';
import {useSession} from '../../src/hooks/useSession';

/** Returns `copyText(text, label)`, where `label` names the text in the snackbar, and `shareText(text)`. */
export const useLinkActions = () => {
  const {sharing} = useAdapters();
  const {business} = useSession();
  const copyText = useCopyText();

  const [shareText] = useAsyncAction(text => sharing.shareText({title: `Book at ${business.name}`, text}));

  return {copyText, shareText};
};
