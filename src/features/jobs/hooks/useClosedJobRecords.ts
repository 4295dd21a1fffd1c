export { useClosedJobRecords } from '../../../shared/sync';
