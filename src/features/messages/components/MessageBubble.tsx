import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Message } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { useIsPending, useMemberName } from '../../../shared/sync';
import { Button, Icon, Text } from '../../../shared/ui';
import { formatMessageTime } from '../domain/messageText';
import { type MessageRejection, useMessageRejection } from '../hooks/useMessageRejection';
import { AuthorLabel } from './AuthorLabel';
import { MessagePhotos } from './MessagePhotos';

interface MessageBubbleProps {
  message: Message;
  isFirstOfGroup: boolean;
}

const APPEARANCES = {
  received: { className: 'border-border bg-card', textColor: 'foreground', detailColor: 'muted-foreground' },
  sent: { className: 'border-primary bg-primary', textColor: 'on-primary', detailColor: 'on-primary' },
  pending: { className: 'border-info bg-info', textColor: 'foreground', detailColor: 'on-info' },
  rejected: { className: 'border-danger bg-danger', textColor: 'foreground', detailColor: 'on-danger' },
} as const;

const STATE_ICONS = { received: null, sent: Check, pending: Clock, rejected: CircleAlert };

interface BubbleProps extends MessageBubbleProps {
  state: keyof typeof APPEARANCES;
  authorName: string;
}

function Bubble({ message, isFirstOfGroup, state, authorName }: BubbleProps): ReactNode {
  const { t } = useTranslation(['messages', 'common']);
  const { className, textColor, detailColor } = APPEARANCES[state];
  const icon = STATE_ICONS[state];
  const hasPhotos = message.photoPaths.length > 0;
  const time = formatMessageTime(message);
  const detail = {
    received: time,
    sent: time,
    pending: t('common:states.waitingToSend'),
    rejected: t('rejected.title'),
  }[state];
  return (
    <View
      className={clsx(
        'max-w-[84%] rounded-[18px] border',
        className,
        hasPhotos && 'w-64',
        state === 'received' ? 'self-start' : 'self-end',
        isFirstOfGroup && !hasPhotos && (state === 'received' ? 'rounded-tl-md' : 'rounded-tr-md'),
      )}
    >
      {hasPhotos && <MessagePhotos paths={message.photoPaths} />}
      <View
        accessible
        aria-label={joinDetails(authorName, message.text, detail)}
        className={clsx('flex-row flex-wrap items-end gap-x-2.5 px-3 pb-1.5', hasPhotos ? 'pt-0.5' : 'pt-2')}
      >
        {message.text ? (
          <Text selectable color={textColor} className="shrink pb-0.5">
            {message.text}
          </Text>
        ) : null}
        <View className="ml-auto shrink flex-row items-center gap-1">
          <Text variant="caption" color={detailColor} className="shrink">
            {detail}
          </Text>
          {icon && <Icon icon={icon} color={detailColor} size={13} strokeWidth={2.5} />}
        </View>
      </View>
    </View>
  );
}

function RejectionActions({ reason, retry, discard }: MessageRejection): ReactNode {
  const { t } = useTranslation(['messages', 'common']);
  return (
    <View className="items-end pt-1">
      <Text variant="caption" color="error" className="text-right">
        {reason}
      </Text>
      <View className="flex-row gap-5">
        <Button label={t('rejected.discard')} variant="link" onPress={discard} />
        <Button label={t('common:actions.retry')} variant="link" onPress={retry} />
      </View>
    </View>
  );
}

export function OwnMessageBubble(props: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const deliveryState = useIsPending(props.message.id) ? 'pending' : 'sent';
  const rejection = useMessageRejection(props.message.id);
  return (
    <>
      <Bubble {...props} state={rejection ? 'rejected' : deliveryState} authorName={t('states.you')} />
      {rejection && <RejectionActions {...rejection} />}
    </>
  );
}

export function ReceivedMessageBubble(props: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const authorName = useMemberName(props.message.authorId) ?? t('states.previousOwner');
  return (
    <>
      {props.isFirstOfGroup && <AuthorLabel memberId={props.message.authorId} />}
      <Bubble {...props} state="received" authorName={authorName} />
    </>
  );
}
