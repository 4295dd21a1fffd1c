import type { Message } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import type { LocalNotification } from '../../../shared/ports';
import type { RecordReader, Workspace } from '../../../shared/sync';
import { formatPreview } from '../domain/messageText';
import { getReadNumber, orderMessages } from '../domain/threads';
import { getJobStreet } from './messageMutations';

// An older message comes from a first pull or a long gap in signal. It is only counted as unread.
const MAX_NOTIFIED_AGE_MS = 60 * 60_000;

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
 * After each pull, calls `listener` with each thread's newest unread message for this member, if the pull
 * delivered it. Returns a function that removes the listener.
 */
export function watchIncomingMessages(
  { records, store }: Workspace,
  listener: (message: Message) => void,
): () => void {
  const listMessages = (): readonly Message[] => records.listRecordsBy('message', 'isRecipient', true);
  const knownIds = new Set(listMessages().map(message => message.id));

  return store.checkpoint.subscribe(() => {
    const newMessages = orderMessages(listMessages().filter(message => !knownIds.has(message.id)));
    newMessages.forEach(message => knownIds.add(message.id));
    for (const message of new Map(newMessages.map(message => [message.jobId, message])).values()) {
      const readNumber = getReadNumber(records.listRecordsBy('readMarker', 'jobId', message.jobId));
      if (message.number > readNumber && Date.now() - Date.parse(message.createdAt) < MAX_NOTIFIED_AGE_MS) {
        listener(message);
      }
    }
  });
}
