import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { AppShell } from './AppShell';
import { TimeZoneProvider } from './hooks/useTimeZone';
import { createI18n } from './i18n/createI18n';
import { RenderFailureScreen } from './screens/FailureScreen';
import { ServicesContext } from './services/ServicesContext';
import { StoreLoader } from './StoreLoader';
import { ThemeProvider } from './theme';

/** @param {{services: import('./services/types').Services}} props */
export function App({ services }) {
  const [i18n] = useState(() => createI18n(services.locale.getRegion()));

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <TimeZoneProvider>
                <ErrorBoundary FallbackComponent={RenderFailureScreen}>
                  <StoreLoader>
                    <AppShell />
                  </StoreLoader>
                </ErrorBoundary>
              </TimeZoneProvider>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
