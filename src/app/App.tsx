import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Failure } from './components/Failure';
import type { Runtime } from './contexts/runtime';
import { TapWatcher } from './contexts/taps';
import { Tabs } from './navigation/Tabs';
import { Startup } from './Startup';
import { Themed } from './Themed';

type Props = { start: () => Promise<Runtime> };

const RenderFailure = ({ resetErrorBoundary }: FallbackProps) => (
  <Failure
    title="Something went wrong"
    message="Everything you saved is still on this phone."
    retryText="Back to events"
    onRetry={resetErrorBoundary}
  />
);

export const App = ({ start }: Props): ReactElement => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <Themed>
        <Startup start={start}>
          <ErrorBoundary FallbackComponent={RenderFailure}>
            <TapWatcher>
              {/* Sheets and dialogs are drawn here, so that the boundary covers them too. */}
              <Portal.Host>
                <Tabs />
              </Portal.Host>
            </TapWatcher>
          </ErrorBoundary>
        </Startup>
      </Themed>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
