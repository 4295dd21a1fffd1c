import type { PropsWithChildren, ReactNode } from 'react';
import { ConfirmProvider } from './ConfirmDialog';
import { OverlayHost } from './Overlay';
import { ToastProvider } from './Toast';

/** Sheets draw in the inner host. Dialogs draw in the outer one, so that a sheet can open them. */
export function OverlayProviders({ children }: PropsWithChildren): ReactNode {
  return (
    <ToastProvider>
      <OverlayHost>
        <ConfirmProvider>
          <OverlayHost>{children}</OverlayHost>
        </ConfirmProvider>
      </OverlayHost>
    </ToastProvider>
  );
}
