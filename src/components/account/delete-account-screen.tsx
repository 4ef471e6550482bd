import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TripCard } from '@/components/trips/trip-card';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useDeleteAccount } from '@/hooks/use-rider';
import { useUpcomingTrips } from '@/hooks/use-trips';

import { ConfirmSheet } from './confirm-sheet';
import { useOfflineReason } from './use-offline-reason';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const activeTrips = useUpcomingTrips().data ?? [];
  const deletion = useDeleteAccount();
  const offlineReason = useOfflineReason();
  const [isConfirming, setIsConfirming] = useState(false);
  const isBlocked = activeTrips.length > 0;
  const disabledReason = isBlocked ? t('account.deletion.blockedReason') : offlineReason;

  const closeSheet = (): void => {
    setIsConfirming(false);
    deletion.reset();
  };
  const footer = (
    <Button
      variant="danger"
      label={t('account.deletion.delete')}
      onPress={() => setIsConfirming(true)}
      disabledReason={disabledReason}
    />
  );

  return (
    <Screen title={t('account.deletion.title')} footer={footer}>
      {isBlocked ? (
        <Banner
          kind="warning"
          title={t('account.deletion.blockedTitle')}
          message={t('common.errors.active_trip')}
        />
      ) : (
        <Banner
          isQuiet
          kind="danger"
          title={t('account.deletion.warningTitle')}
          message={t('account.deletion.warning')}
        />
      )}
      {activeTrips.map((trip) => (
        <TripCard key={trip.id} trip={trip} />
      ))}
      {isBlocked ? null : <Text tone="muted">{t('account.deletion.kept')}</Text>}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('account.deletion.confirmTitle')}
        message={`${t('account.deletion.warningTitle')}.`}
        confirmLabel={t('account.deletion.confirm')}
        keepLabel={t('account.deletion.keep')}
        onConfirm={() => deletion.mutate()}
        onClose={closeSheet}
        isPending={deletion.isPending}
        error={deletion.error}
        disabledReason={disabledReason}
      />
    </Screen>
  );
}
