import {
  cancellationTerms,
  FREE_CANCELLATION_NOTICE,
  isWaiting,
  MINUTE,
  type Trip,
} from '@rideshare/rules';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '@/components/account/use-offline-reason';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { ErrorBanner } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useCancelTrip } from '@/hooks/use-trips';
import { serverNow } from '@/lib/server-clock';

function Cost({ trip, cents }: { trip: Trip; cents: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const notice = FREE_CANCELLATION_NOTICE / MINUTE;
  const amount = format.money(cents || trip.fareCents);
  const spoken = { amount: format.moneySpoken(cents || trip.fareCents) };
  if (cents > 0) {
    return (
      <Card fill="warning">
        <Text variant="large" spoken={t('trips.cancel.costsNow', spoken)}>
          {t('trips.cancel.costsNow', { amount })}
        </Text>
        <Text>{t('trips.cancel.why', { minutes: format.minutesSpoken(notice) })}</Text>
      </Card>
    );
  }
  return (
    <Card fill="tint">
      <Text variant="large">{t('trips.cancel.free')}</Text>
      {trip.paymentState === 'authorised' ? (
        <Text spoken={t('trips.cancel.released', spoken)}>
          {t('trips.cancel.released', { amount })}
        </Text>
      ) : null}
    </Card>
  );
}

type CancelTripProps = {
  trip: Trip;
  /** The screen, given the button. The sheet lies outside it, so that turning the phone keeps it open. */
  children: (button: ReactNode) => ReactNode;
};

/**
 * The sheet keeps the cost that it opened with, so that the price cannot rise under the rider's
 * finger. If it has risen, the server refuses, and the sheet asks again with the new one.
 */
export function CancelTrip({ trip, children }: CancelTripProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const cancel = useCancelTrip();
  const [isOpen, setIsOpen] = useState(false);
  const [quotedCents, setQuotedCents] = useState(0);
  const cents = trip.isDelayed ? 0 : quotedCents;
  const disabledReason = useOfflineReason();

  const open = (): void => {
    cancel.reset();
    setQuotedCents(cancellationTerms(trip, serverNow()).chargeCents);
    setIsOpen(true);
  };
  const confirm = (): void =>
    cancel.mutate(
      { tripId: trip.id, acceptedChargeCents: cents },
      { onError: ({ details }) => setQuotedCents(details.chargeCents ?? cents) },
    );
  const confirmLabel =
    cents > 0
      ? t('trips.cancel.confirmCharged', { amount: format.money(cents) })
      : t('trips.cancel.confirmFree');

  const canCancel = isWaiting(trip.state);

  return (
    <>
      {children(
        canCancel && (
          <Button
            variant="danger"
            label={t('trips.cancel.button')}
            disabledReason={disabledReason}
            onPress={open}
          />
        ),
      )}
      <Sheet
        isOpen={isOpen && canCancel}
        onClose={() => setIsOpen(false)}
        title={t('trips.cancel.title')}
        footer={
          <>
            <Button
              variant="danger"
              label={confirmLabel}
              disabledReason={disabledReason}
              isLoading={cancel.isPending}
              onPress={confirm}
            />
            <Button
              variant="secondary"
              label={t('trips.cancel.keep')}
              onPress={() => setIsOpen(false)}
            />
          </>
        }
      >
        <ErrorBanner error={cancel.error} />
        <Cost trip={trip} cents={cents} />
      </Sheet>
    </>
  );
}
