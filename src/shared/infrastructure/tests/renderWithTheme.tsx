import '../../../app/i18n';
import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { ServicesContext } from '../../ports';
import { JsonStorage } from '../../storage/JsonStorage';
import { OverlayProviders, type ThemePreference, ThemeProvider } from '../../ui';

export async function renderWithTheme(element: ReactElement, preference: ThemePreference = 'light') {
  const { services } = new FakePhone();
  await new JsonStorage(services.openStorage('preferences')).writeValues([['theme', preference]]);
  await renderAsync(
    <ServicesContext value={services}>
      <ThemeProvider>
        <OverlayProviders>{element}</OverlayProviders>
      </ThemeProvider>
    </ServicesContext>,
  );
}
