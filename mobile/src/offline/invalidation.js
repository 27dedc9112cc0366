import {OPERATION_KINDS} from './operationKinds';
import {addTagTypes, api} from '../api/generated/endpoints';

export const ALL_RESOURCES = addTagTypes;

/** Refetches the open queries that depend on `resources`. A name that no endpoint uses is ignored. */
export const invalidateResources = resources =>
  api.util.invalidateTags(resources.filter(resource => ALL_RESOURCES.includes(resource)));

export const invalidateOperation = ({kind}) => invalidateResources(OPERATION_KINDS[kind].tags);
