import dayjs from 'dayjs';
import { t } from 'i18next';
import type { Message } from '../../../shared/domain/records';
import { formatRelativeDate, formatTime } from '../../../shared/i18n/formatDates';
import { isDelayed } from './threadRows';

/** The text, or else "Photo" or "3 photos". */
export function formatPreview({ text, photoPaths }: Pick<Message, 'text' | 'photoPaths'>): string {
  return text.replace(/\s+/g, ' ') || t('messages:photoCount', { count: photoPaths.length });
}

/** "9:12 am", or "Written Friday, 4:05 pm" for a message that arrived late. */
export function formatMessageTime(message: Message): string {
  const { createdAt, occurredAt } = message;
  if (!isDelayed(message)) {
    return formatTime(createdAt);
  }
  const time = formatTime(occurredAt);
  return dayjs(occurredAt).isSame(createdAt, 'day')
    ? t('messages:thread.writtenAt', { time })
    : t('messages:thread.writtenOn', { time, day: formatRelativeDate(occurredAt) });
}
