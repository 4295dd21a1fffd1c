import dayjs from 'dayjs';
import type { Message } from '../../../shared/domain/records';

const GROUP_INTERVAL_MS = 10 * 60_000;

export interface ThreadRow {
  id: string;
  message: Message;
  isFirstOfDay: boolean;
  isFirstUnread: boolean;
  /** A group is a run of messages by one author. Its first message shows the author's name. */
  isFirstOfGroup: boolean;
}

/** Whether the message waited on its author's phone long enough for the time of writing to matter. */
export function isDelayed({ occurredAt, createdAt }: Message): boolean {
  return Date.parse(createdAt) - Date.parse(occurredAt) > GROUP_INTERVAL_MS;
}

/** `messages` are oldest first. The rows are newest first, for an inverted list. */
export function buildThreadRows(
  messages: readonly Message[],
  firstUnreadId: string | undefined,
): ThreadRow[] {
  const rows = messages.map((message, index) => {
    const previous = messages[index - 1];
    const isFirstOfDay = !previous || !dayjs(message.createdAt).isSame(previous.createdAt, 'day');
    const isFirstUnread = message.id === firstUnreadId;
    const isContinuation =
      previous?.authorId === message.authorId &&
      Date.parse(message.createdAt) - Date.parse(previous.createdAt) <= GROUP_INTERVAL_MS;
    const isFirstOfGroup = isFirstOfDay || isFirstUnread || !isContinuation;
    return { id: message.id, message, isFirstOfDay, isFirstUnread, isFirstOfGroup };
  });
  return rows.reverse();
}
