import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';

import { AppServices } from '@/components/account/app-services';
import { FONT_FILES } from '@/constants/font-files';
import { useSession } from '@/hooks/use-session';
import { queryClient } from '@/lib/query-client';
import { restoreSettings } from '@/lib/settings-store';

import { AppFrame } from './app-frame';
import { AppStack } from './app-stack';
import { ConnectionAnnouncer } from './connection-announcer';
import { FormatScope } from './format-scope';

void SplashScreen.preventAutoHideAsync();

/** The splash stays up until the first screen can be drawn in the rider's language and look. */
export function RootLayout(): ReactElement {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [hasSettings, setHasSettings] = useState(false);
  const { status } = useSession();
  const isReady = (hasFonts || fontError !== null) && hasSettings && status !== 'loading';

  useEffect(() => {
    void restoreSettings().then(() => setHasSettings(true));
  }, []);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  return (
    <QueryClientProvider client={queryClient}>
      {isReady ? <AppServices /> : null}
      <ConnectionAnnouncer />
      <FormatScope>
        <AppFrame>{isReady ? <AppStack /> : null}</AppFrame>
      </FormatScope>
    </QueryClientProvider>
  );
}
