import type { Message } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import type { LocalNotification } from '../../../shared/ports';
import { getJobStreet, type RecordReader, type Workspace } from '../../../shared/sync';
import { formatPreview } from '../domain/messageText';
import { getReadNumber, orderMessages } from '../domain/threads';

/** The notification has the job's id, so that a thread's next message replaces it. */
export function buildMessageNotification(message: Message, records: RecordReader): LocalNotification {
  const { authorId, jobId } = message;
  const author = records.getRecord('member', authorId) ?? records.getRecord('portalMember', authorId);
  return {
    id: jobId,
    title: joinDetails(author?.name, getJobStreet(records, jobId)),
    body: formatPreview(message),
  };
}

/**
 * After each pull, calls `listener` with each thread's newest unread message for this member, once. Messages
 * from before this call are only counted as unread. Returns a function that removes the listener.
 */
export function watchIncomingMessages(
  { records, store }: Workspace,
  listener: (message: Message) => void,
): () => void {
  const startTime = new Date().toISOString();
  const handledIds = new Set<string>();

  return store.checkpoint.subscribe(() => {
    const newMessages = records
      .listRecordsBy('message', 'isRecipient', true)
      .filter(message => message.createdAt >= startTime && !handledIds.has(message.id));
    newMessages.forEach(message => handledIds.add(message.id));
    const newestByJobId = new Map(orderMessages(newMessages).map(message => [message.jobId, message]));
    for (const [jobId, message] of newestByJobId) {
      if (message.number > getReadNumber(records.listRecordsBy('readMarker', 'jobId', jobId))) {
        listener(message);
      }
    }
  });
}
