import { type PropsWithChildren, useState } from 'react';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import '../../../app/i18n';
import { ServicesContext } from '../../ports';
import { OverlayProviders, ThemeProvider } from '..';

export function KitProviders({ phone, children }: PropsWithChildren<{ phone?: FakePhone }>) {
  const [{ services }] = useState(() => phone ?? new FakePhone());
  return (
    <ServicesContext value={services}>
      <ThemeProvider>
        <OverlayProviders>{children}</OverlayProviders>
      </ThemeProvider>
    </ServicesContext>
  );
}
