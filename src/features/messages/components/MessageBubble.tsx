import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Message } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { useIsPending, useMemberName } from '../../../shared/sync';
import { ActionSheet, Icon, type MenuAction, Text } from '../../../shared/ui';
import { formatMessageTime } from '../domain/messageText';
import { useRejectedMessageActions } from '../hooks/useRejectedMessageActions';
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

function RejectedMessageButton({ actions }: { actions: MenuAction[] }): ReactNode {
  const { t } = useTranslation('messages');
  const sheet = useDisclosure();
  return (
    <>
      <Pressable
        role="button"
        onPress={sheet.open}
        className="min-h-11 justify-center self-end active:opacity-60"
      >
        <Text variant="secondaryStrong" color="error">
          {t('rejected.options')}
        </Text>
      </Pressable>
      {sheet.isOpen && <ActionSheet title={t('rejected.title')} actions={actions} onClose={sheet.close} />}
    </>
  );
}

export function OwnMessageBubble(props: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const deliveryState = useIsPending(props.message.id) ? 'pending' : 'sent';
  const rejectedActions = useRejectedMessageActions(props.message.id);
  return (
    <>
      <Bubble {...props} state={rejectedActions ? 'rejected' : deliveryState} authorName={t('states.you')} />
      {rejectedActions && <RejectedMessageButton actions={rejectedActions} />}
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
