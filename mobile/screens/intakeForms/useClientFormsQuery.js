import {useListIntakeFormsQuery} from '../../src/api/generated/endpoints';
import {FULL_PAGE} from '../../src/hooks/practiceQueries';

/** The client's intake forms, latest first. */
export const useClientFormsQuery = clientId => useListIntakeFormsQuery({clientId, ...FULL_PAGE});
