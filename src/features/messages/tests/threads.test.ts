import { buildMessage, buildReadMarker, CURRENT_MEMBER_ID } from '../../../../dev/testing/recordBuilders';
import type { Message, ReadMarker } from '../../../shared/domain/records';
import { buildThreadRows } from '../domain/threadRows';
import { orderMessages, summarizeThreads, UNASSIGNED_NUMBER } from '../domain/threads';

function countUnread(messages: Message[], markers: ReadMarker[] = []) {
  return [...summarizeThreads(messages, markers, CURRENT_MEMBER_ID).values()].map(
    thread => thread.unreadCount,
  );
}

function buildMessageAt(localTime: string, overrides?: Partial<Message>) {
  return buildMessage({ createdAt: new Date(localTime).toISOString(), ...overrides });
}

describe('unread count', () => {
  test('counts the messages after the marker', () => {
    const messages = [1, 2, 3].map(number => buildMessage({ number }));

    expect(countUnread(messages, [buildReadMarker({ messageNumber: 1 })])).toEqual([2]);
  });

  test('excludes own messages', () => {
    expect(countUnread([buildMessage({ authorId: CURRENT_MEMBER_ID })])).toEqual([0]);
  });

  test('includes a message written before the marker that arrived after it', () => {
    const readMessage = buildMessage({ number: 1, occurredAt: '2027-03-02T00:00:00.000000Z' });
    const lateMessage = buildMessage({ number: 2, occurredAt: '2027-03-01T00:00:00.000000Z' });

    expect(countUnread([readMessage, lateMessage], [buildReadMarker({ messageNumber: 1 })])).toEqual([1]);
  });

  test('uses the furthest of two markers', () => {
    const markers = [2, 1].map(messageNumber => buildReadMarker({ messageNumber }));

    expect(countUnread([buildMessage({ number: 2 })], markers)).toEqual([0]);
  });

  test('ignores the marker of another job', () => {
    expect(countUnread([buildMessage()], [buildReadMarker({ jobId: 'other-job' })])).toEqual([1]);
  });
});

describe('order', () => {
  test('puts an unsent message last', () => {
    const messages = [UNASSIGNED_NUMBER, 10, 9].map(number => buildMessage({ number }));

    expect(orderMessages(messages).map(message => message.number)).toEqual([9, 10, UNASSIGNED_NUMBER]);
  });

  test('keeps one copy of a repeated message', () => {
    const message = buildMessage();

    expect(orderMessages([message, { ...message }])).toHaveLength(1);
  });
});

describe('rows', () => {
  test('starts a day at local midnight', () => {
    const messages = ['2027-03-01T23:50', '2027-03-01T23:58', '2027-03-02T00:01'].map(time =>
      buildMessageAt(time),
    );

    expect(buildThreadRows(messages, undefined).map(row => row.isFirstOfDay)).toEqual([true, false, true]);
  });

  test.each([
    ['continues a group within ten minutes', buildMessageAt('2027-03-01T09:10'), false],
    ['starts a group after ten minutes', buildMessageAt('2027-03-01T09:11'), true],
    ['starts a group for another author', buildMessageAt('2027-03-01T09:01', { authorId: 'other' }), true],
  ])('%s', (_name, message, expected) => {
    const [row] = buildThreadRows([buildMessageAt('2027-03-01T09:00'), message], undefined);

    expect(row?.isFirstOfGroup).toBe(expected);
  });
});
