import { MINUTE, nextOpening } from '@rideshare/rules';
import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckingBanner } from '@/components/booking/checking-banner';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { ErrorState } from '@/components/ui/states';
import { useBooking } from '@/hooks/use-booking';
import { useEndNames } from '@/hooks/use-end-names';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useZone } from '@/hooks/use-zone';
import { editDraft, restartDraft, useDraftStore } from '@/lib/draft-store';
import { dropOffers } from '@/lib/offer-store';

/** Says so when the service is closed, or could not be read at all. */
export function ServiceNotice(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: zone, error, refetch } = useZone();
  const now = useNow(MINUTE / 4);
  const mode = useDraftStore((state) => state.draft.mode);
  if (!zone) return error ? <ErrorState error={error} onRetry={() => refetch()} /> : null;

  const opening = nextOpening(zone, now);
  if (opening === now) return null;
  const schedule = { label: t('booking.home.schedule'), onPress: scheduleRide };
  return (
    <Banner
      isQuiet
      kind="warning"
      title={t('booking.home.closedTitle')}
      message={
        opening === null
          ? t('common.errorDetails.noOpening')
          : t('booking.home.opens', { time: format.time(opening) })
      }
      action={opening !== null && mode === 'now' ? schedule : undefined}
    />
  );
}

function scheduleRide(): void {
  editDraft({ mode: 'scheduled' });
  router.navigate('/book/place');
}

function discard(): void {
  dropOffers();
  restartDraft();
}

/** A booking whose fate is not known yet, or else a request that the rider left unfinished. */
export function UnfinishedBooking(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useEndNames();
  const { isChecking, isSending, failure, hasFailedLate } = useBooking();
  const destination = useDraftStore((state) => state.draft.destination);
  if (isChecking || isSending) return <CheckingBanner />;

  return (
    <>
      {hasFailedLate ? (
        <Banner
          kind="danger"
          title={t('booking.checking.failed')}
          message={format.problem(failure)}
        />
      ) : null}
      {destination ? (
        <ListGroup>
          <ListRow
            icon={PencilLine}
            label={t('booking.home.resume')}
            detail={t('booking.home.resumeDetail', { place: nameOf(destination) })}
            onPress={() => router.navigate('/book')}
            trailing={<IconButton icon={X} label={t('booking.home.discard')} onPress={discard} />}
          />
        </ListGroup>
      ) : null}
    </>
  );
}
