import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '@/components/account/use-offline-reason';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { ErrorBanner } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAddCard } from '@/hooks/use-cards';
import type { TripRequestForm } from '@/hooks/use-trip-request';

/** Asks for a card before the offers' clock starts. */
export function CardFirstSheet({
  isOpen,
  close,
  proceed,
}: TripRequestForm['cardQuestion']): ReactElement {
  const { t } = useTranslation();
  const { addCard, isPending, error } = useAddCard();
  const offlineReason = useOfflineReason();

  const footer = (
    <>
      <Button
        icon={CreditCard}
        label={t('booking.cardFirst.add')}
        isLoading={isPending}
        disabledReason={offlineReason}
        onPress={() => addCard(proceed)}
      />
      <Button variant="quiet" label={t('booking.cardFirst.skip')} onPress={proceed} />
    </>
  );
  return (
    <Sheet isOpen={isOpen} onClose={close} title={t('booking.cardFirst.title')} footer={footer}>
      <Text>{t('booking.cardFirst.message')}</Text>
      <ErrorBanner error={error} />
    </Sheet>
  );
}
