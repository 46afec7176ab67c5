import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';

import { Recovery } from '@/components/backup/Recovery';
import { useWidgetUpdates } from '@/components/widgets/useWidgetUpdates';
import { useDataStore } from '@/context/AppContext';
import { useLayout } from '@/context/selectors';
import { useLocale } from '@/locales/LocaleContext';
import { DialogProvider } from '@/ui/Dialog';
import { SheetProvider } from '@/ui/Sheet';
import { ThemeProvider, useTheme } from '@/ui/theme/ThemeProvider';
import { ToastHost } from '@/ui/Toast';

import { Navigator } from './Navigator';
import { useStartup } from './useStartup';

function LoadedApp() {
  const { t } = useLocale();
  useWidgetUpdates();
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <Recovery message={t('storage.renderFailed')} onRetry={resetErrorBoundary} />
      )}
    >
      <SheetProvider>
        <Navigator />
      </SheetProvider>
    </ErrorBoundary>
  );
}

function ThemedApp() {
  const { t } = useLocale();
  const { isDark } = useTheme();
  const hasLoadFailed = useDataStore((state) => state.loadStatus === 'failed');
  const loadData = useDataStore((state) => state.loadData);
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <DialogProvider>
        {hasLoadFailed ? (
          <Recovery message={t('storage.loadFailed')} onRetry={loadData} />
        ) : (
          <LoadedApp />
        )}
      </DialogProvider>
      <ToastHost />
    </>
  );
}

export function Root() {
  const isStarted = useStartup();
  const layout = useLayout();
  return <ThemeProvider layout={layout}>{isStarted && <ThemedApp />}</ThemeProvider>;
}
