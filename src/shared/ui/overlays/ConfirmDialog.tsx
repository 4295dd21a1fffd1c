import { createContext, type PropsWithChildren, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useRequiredContext } from '../../lib/useRequiredContext';
import { Button } from '../buttons/Button';
import { Text } from '../Text';
import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  resolve,
}: ConfirmRequest): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay onClose={() => resolve(false)}>
      <View className="flex-1 items-center justify-center px-6 py-16">
        <Backdrop onPress={() => resolve(false)} />
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          className="w-full max-w-[360px] shrink gap-2.5 rounded-3xl border border-border bg-background p-5"
        >
          <ScrollView className="grow-0" contentContainerClassName="gap-2 pb-3" alwaysBounceVertical={false}>
            <Text role="heading" variant="cardTitle">
              {title}
            </Text>
            <Text color="muted-foreground">{message}</Text>
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => resolve(true)}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="secondary"
            onPress={() => resolve(false)}
          />
        </View>
      </View>
    </Overlay>
  );
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(async options => {
    const isConfirmed = await new Promise<boolean>(resolve => setRequest({ ...options, resolve }));
    setRequest(null);
    return isConfirmed;
  }, []);

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && <ConfirmDialog {...request} />}
    </ConfirmContext>
  );
}
