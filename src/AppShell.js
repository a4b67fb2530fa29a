import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useSelector } from 'react-redux';
import { SheetHost } from './components/Sheet/SheetHost';
import { ToastHost } from './components/ToastHost';
import { RootNavigator } from './navigation/RootNavigator';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';
import { SyncLifecycle } from './screens/Account/SyncLifecycle';
import { RenderFailureScreen } from './screens/FailureScreen';
import { MotionLock } from './screens/MotionLock/MotionLock';
import { ReminderLifecycle } from './screens/Settings/ReminderLifecycle';
import { useServices } from './services/ServicesContext';
import { selectThemePreference } from './store/selectors';
import { ThemeProvider } from './theme';

// A failed request shows its message at once, with a button to try again.
const REQUEST_DEFAULTS = { retry: false, networkMode: 'always' };

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { ...REQUEST_DEFAULTS, refetchOnWindowFocus: false },
      mutations: REQUEST_DEFAULTS,
    },
  });
}

/** Everything that needs the store. The motion lock also covers sheets, toasts and a failed screen. */
export function AppShell() {
  const { display } = useServices();
  const [queryClient] = useState(createQueryClient);
  const themePreference = useSelector(selectThemePreference);

  useEffect(() => {
    display.setColorScheme(themePreference);
  }, [display, themePreference]);

  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider preference={themePreference}>
        <ThemedNavigationContainer>
          <SyncLifecycle />
          <ReminderLifecycle />
          <MotionLock>
            <ErrorBoundary FallbackComponent={RenderFailureScreen}>
              <ToastHost>
                <SheetHost>
                  <RootNavigator />
                </SheetHost>
              </ToastHost>
            </ErrorBoundary>
          </MotionLock>
        </ThemedNavigationContainer>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
