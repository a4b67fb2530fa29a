import { renderAsync } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SheetHost } from '../../src/components/Sheet/SheetHost';
import { TimeZoneProvider } from '../../src/hooks/useTimeZone';
import { createI18n } from '../../src/i18n/createI18n';
import { ServicesContext } from '../../src/services/ServicesContext';
import { ThemeProvider } from '../../src/theme';
import { createFakeServices } from '../fakes';

/** Renders a component that needs neither the store nor a navigator. */
export async function renderComponent(element) {
  const services = createFakeServices();
  await renderAsync(
    <ServicesContext value={services}>
      <I18nextProvider i18n={createI18n('US')}>
        <ThemeProvider>
          <TimeZoneProvider>
            <SheetHost>{element}</SheetHost>
          </TimeZoneProvider>
        </ThemeProvider>
      </I18nextProvider>
    </ServicesContext>,
  );
  return { services };
}
