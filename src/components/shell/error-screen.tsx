import { displayPhone, type ServiceZone } from '@rideshare/rules';
import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type Text as NativeText } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { IconDisc } from '@/components/ui/icon';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Surface } from '@/components/ui/surface';
import { Heading, Text } from '@/components/ui/text';
import { reportError } from '@/lib/crashes';
import { moveFocus } from '@/lib/focus';
import { setPageTitle } from '@/lib/page';
import { queryClient } from '@/lib/query-client';
import { zoneKey } from '@/lib/query-keys';

import { AppFrame } from './app-frame';

/** Replaces the whole app after a crash, so it needs no navigator and fetches nothing. */
export function ErrorScreen({ error }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const heading = useRef<NativeText>(null);
  const title = t('shell.crash.title');
  const phone = queryClient.getQueryData<ServiceZone>(zoneKey)?.supportPhone;

  useEffect(() => {
    reportError(error);
    void SplashScreen.hideAsync();
    moveFocus(heading.current);
  }, [error]);

  useEffect(() => setPageTitle(title), [title]);

  return (
    <AppFrame>
      <Surface fill="page" role="main" className="flex-1" style={{ paddingTop: top }}>
        <ScrollBody footer={<Button label={t('shell.crash.restart')} onPress={restartApp} />}>
          <Column className="grow justify-center gap-4 py-6">
            <IconDisc icon={TriangleAlert} fill="warning" isLarge />
            <Heading ref={heading} level={1}>
              {title}
            </Heading>
            <Text>{t('shell.crash.message')}</Text>
            {phone ? <Text>{t('shell.crash.call', { phone: displayPhone(phone) })}</Text> : null}
          </Column>
        </ScrollBody>
      </Surface>
    </AppFrame>
  );
}

/** Starts from the first screen, since the one that crashed would most likely crash again. */
function restartApp(): void {
  if (Platform.OS === 'web') return window.location.assign('/');
  // The router's own retry can return to the screen that crashed.
  void reloadAppAsync();
}
