import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ThemeProvider } from './components/ThemeProvider';
import { useAppStore, useIsDemo } from './hooks/appStore';
import { DeviceContext } from './hooks/useDevice';
import { SessionRoot } from './navigation/SessionRoot';
import type { Device } from './types/device';

export function App({ device }: { device: Device }) {
  const isDemo = useIsDemo();
  const appearance = useAppStore(state => state.appearance);
  const [retryCount, setRetryCount] = useState(0);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={device}>
          <ThemeProvider appearance={appearance}>
            <SessionRoot
              key={`${isDemo}-${retryCount}`}
              isDemo={isDemo}
              onRetry={() => setRetryCount(retryCount + 1)}
            />
          </ThemeProvider>
          <device.pdfText.WorkerHost />
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
