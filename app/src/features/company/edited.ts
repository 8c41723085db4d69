export { getChangedFields as edited } from './changed-fields';
