import type { Message, ReadMarker } from '../../../shared/domain/records';
import { sortBy } from '../../../shared/lib/collections';

/** The `number` of a message that the server has not numbered yet. */
export const UNASSIGNED_NUMBER = 0;

export interface ThreadSummary {
  lastMessage: Message;
  unreadCount: number;
  /** Whether the member has written in the thread or been notified of it. */
  isParticipant: boolean;
}

/** `markers` are those of one job. Until a pull, a local marker can exist beside the server's. */
export function getReadNumber(markers: readonly ReadMarker[]): number {
  return Math.max(0, ...markers.map(marker => marker.messageNumber));
}

export function isUnread(message: Message, readNumber: number, memberId: string): boolean {
  return message.number > readNumber && message.authorId !== memberId;
}

function getSortKey({ number, createdAt }: Message): number {
  // A time in milliseconds exceeds any number, so unsent messages follow the rest, in written order.
  return number === UNASSIGNED_NUMBER ? Date.parse(createdAt) : number;
}

/** Oldest first, with one message for each id. */
export function orderMessages(messages: readonly Message[]): Message[] {
  return sortBy([...new Map(messages.map(message => [message.id, message])).values()], getSortKey);
}

/** Returns a summary for each job that has a message, by job id. */
export function summarizeThreads(
  messages: readonly Message[],
  markers: readonly ReadMarker[],
  memberId: string,
): Map<string, ThreadSummary> {
  const readNumbers = new Map<string, number>();
  for (const { jobId, messageNumber } of markers) {
    readNumbers.set(jobId, Math.max(readNumbers.get(jobId) ?? 0, messageNumber));
  }
  const threads = new Map<string, ThreadSummary>();
  for (const message of messages) {
    const thread = threads.get(message.jobId) ?? {
      lastMessage: message,
      unreadCount: 0,
      isParticipant: false,
    };
    if (getSortKey(message) > getSortKey(thread.lastMessage)) {
      thread.lastMessage = message;
    }
    if (isUnread(message, readNumbers.get(message.jobId) ?? 0, memberId)) {
      thread.unreadCount += 1;
    }
    thread.isParticipant ||= message.isRecipient || message.authorId === memberId;
    threads.set(message.jobId, thread);
  }
  return threads;
}
