import type { Job, Quote } from '../../../shared/domain/records';
import { splitAddress } from '../../../shared/domain/text';

/** The job or buyer that an event is about. Only staff have these records. */
export function getEventSource(job: Job | undefined, quote: Quote | undefined): string | undefined {
  return job ? splitAddress(job.address).street : quote?.snapshot?.customerName;
}
