import {useImportClientsMutation} from '../../../src/api/generated/endpoints';
import {useAsyncAction} from '../../../src/hooks/useAsyncAction';

/** Returns `[sendImport, isSending]`. `sendImport({rows, duplicateStrategy})` passes them and `report` to `onReport`. */
export const useImportRequest = ({isDryRun, onReport}) => {
  const [importClients] = useImportClientsMutation();
  return useAsyncAction(async ({rows, duplicateStrategy}) => {
    const report = await importClients({clientImport: {rows, duplicateStrategy, isDryRun}}).unwrap();
    onReport({rows, duplicateStrategy, report});
  });
};
