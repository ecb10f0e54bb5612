import { StatusBar } from "expo-status-bar";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { TranslatorProvider } from "./components/TranslatorProvider";
import { useLaunch } from "./hooks/useLaunch";
import { RuntimeContext } from "./hooks/useRuntime";
import { AppStack } from "./navigation/AppStack";
import { ErrorScreen } from "./screens/Error/ErrorScreen";
import { darkTheme, lightTheme } from "./theme/themes";
import type { AppRuntime } from "./workflows/createAppRuntime";

function renderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return <ErrorScreen onRetry={resetErrorBoundary} />;
}

interface AppProps {
  /** Created outside React, so the list and a running batch survive a remount. */
  runtime: AppRuntime;
}

export function App({ runtime }: AppProps) {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  const { status, retryLaunch } = useLaunch(runtime);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider style={{ backgroundColor: theme.palette.background }}>
        <RuntimeContext value={runtime}>
          <TranslatorProvider>
            <PaperProvider theme={theme}>
              <StatusBar style="auto" />
              {status === "failed" && <ErrorScreen onRetry={retryLaunch} />}
              {status === "ready" && (
                <ErrorBoundary
                  fallbackRender={renderErrorScreen}
                  onError={(error) => runtime.services.logError(error)}
                >
                  <AppStack />
                </ErrorBoundary>
              )}
            </PaperProvider>
          </TranslatorProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
