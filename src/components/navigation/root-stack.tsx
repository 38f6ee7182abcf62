import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { FailureScreen } from '~/components/startup/failure-screen';
import { WelcomeScreen } from '~/components/startup/welcome-screen';
import { SheetProvider } from '~/components/ui/sheet-provider';
import { useSetting } from '~/lib/settings/use-setting';
import { usePalette } from '~/theme/theme-provider';

/** Shows the routes once the disclaimer is accepted, so that no link can bypass it. */
export function RootStack(): ReactElement {
  const palette = usePalette();
  const isDisclaimerAccepted = useSetting((settings) => settings.disclaimerAccepted);
  if (!isDisclaimerAccepted) return <WelcomeScreen />;

  return (
    <ErrorBoundary
      fallbackRender={({ error, resetErrorBoundary }) => (
        <FailureScreen cause="render" error={error} onRetry={resetErrorBoundary} />
      )}
    >
      <SheetProvider>
        <Stack
          screenOptions={{
            headerShown: false,
            // From iOS 26 a swipe anywhere goes back, which competes with dragging a map or a view.
            fullScreenGestureEnabled: false,
            contentStyle: { backgroundColor: palette.background },
          }}
        />
      </SheetProvider>
    </ErrorBoundary>
  );
}
