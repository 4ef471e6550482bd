import { router } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/ui/states';
import { Surface } from '@/components/ui/surface';

/** Where the sign-in page and the card page return to. The screen that opened them does the rest. */
export function CallbackScreen(): ReactElement {
  const { t } = useTranslation();

  useEffect(() => {
    // A browser's popup hands its address to the window that opened it, which then closes it.
    if (maybeCompleteAuthSession().type === 'success') return;
    // Android opens the link as a screen as well as answering the waiting call.
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, []);

  return (
    <Surface fill="page" role="main" className="flex-1 justify-center">
      <LoadingState label={t('account.callback')} />
    </Surface>
  );
}
