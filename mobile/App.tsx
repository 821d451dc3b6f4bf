import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { Suspense, use } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '@/components/app/AppProviders';
import { CrashScreen } from '@/components/app/CrashScreen';
import { StartupErrorScreen } from '@/components/app/StartupErrorScreen';
import { RecordingNotices } from '@/components/camera/RecordingNotices';
import { RemoteKeyListener } from '@/components/pocket/RemoteKeyListener';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Runtime } from '@/runtime/types';
import { colors } from '@/theme';
import { fontAssets } from '@/theme/fontAssets';

interface AppProps {
  runtimePromise: Promise<Runtime>;
}

function LoadedApp({ runtimePromise }: AppProps) {
  const runtime = use(runtimePromise);

  return (
    <AppProviders runtime={runtime}>
      <RecordingNotices />
      <RemoteKeyListener />
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={(error) => runtime.services.logError('rendering a screen', error)}
      >
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}

export function App({ runtimePromise }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <ErrorBoundary FallbackComponent={StartupErrorScreen}>
          {/* After `fontError` the text falls back to the system font. */}
          <Suspense>{(areFontsLoaded || fontError) && <LoadedApp runtimePromise={runtimePromise} />}</Suspense>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
