import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './confirm-sheet';

/** Asks before any way of going back loses what was typed. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));

  return (
    <ConfirmSheet
      isOpen={leaving !== null}
      title={t('account.profile.discardTitle')}
      message={t('account.profile.discardMessage')}
      confirmLabel={t('account.profile.discard')}
      keepLabel={t('account.profile.keepEditing')}
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
