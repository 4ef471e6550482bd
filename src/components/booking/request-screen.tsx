import type { Rider, ServiceZone } from '@rideshare/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '@/components/account/use-offline-reason';
import { ZoneMap } from '@/components/map/zone-map';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ErrorBanner, ErrorState, LoadingState } from '@/components/ui/states';
import { useBooking } from '@/hooks/use-booking';
import { useCards } from '@/hooks/use-cards';
import { useFormat } from '@/hooks/use-format';
import { useRider } from '@/hooks/use-rider';
import { type TripRequestForm, useTripRequest } from '@/hooks/use-trip-request';
import { useExactZone, useZone } from '@/hooks/use-zone';
import { useDraftStore } from '@/lib/draft-store';
import { useOfferStore } from '@/lib/offer-store';

import { AccessSection } from './access-section';
import { CardFirstSheet } from './card-first-sheet';
import { CheckingBanner } from './checking-banner';
import { EndsCard } from './ends-card';
import { PartySection } from './party-section';
import { STEPS } from './steps';
import { WhenSection } from './when-section';

const GAPS = ['no_origin', 'no_destination', 'no_time'] as const;

type Problems = TripRequestForm['problems'];
type Blocker = (typeof GAPS)[number] | keyof Problems;

/** The first thing in the way, in a few words. The whole cause stands beside its field. */
function firstBlocker({ ends, when, limit }: Problems): Blocker | null {
  const gap = GAPS.find((code) => code === (ends ?? when)?.code);
  if (gap) return gap;
  if (ends) return 'ends';
  if (when) return 'when';
  return limit && 'limit';
}

function RequestForm({ zone, rider }: { zone: ServiceZone; rider: Rider }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useTripRequest(zone, rider);
  const { isChecking, isSending } = useBooking();
  const hasExpired = useOfferStore((state) => state.news === 'expired');
  const offlineReason = useOfflineReason();
  const { ends, limit } = form.problems;
  const { origin, destination } = form.draft;
  const blocker = firstBlocker(form.problems);
  const busyReason = isChecking || isSending ? t('booking.checking.title') : null;

  const footer = (
    <>
      <ErrorBanner error={blocker ? null : form.error} />
      <Button
        label={t('booking.request.submit')}
        onPress={form.submit}
        isLoading={form.isSubmitting}
        disabledReason={
          busyReason ?? offlineReason ?? (blocker && t(`booking.problems.${blocker}`))
        }
      />
    </>
  );

  return (
    <Screen title={t('booking.request.title')} step={STEPS.request} footer={footer}>
      {isChecking ? <CheckingBanner /> : null}
      {hasExpired ? (
        <Banner
          kind="warning"
          title={t('booking.request.expiredTitle')}
          message={t('booking.request.expired')}
        />
      ) : null}
      <EndsCard form={form} />
      {blocker === 'ends' ? <Banner kind="danger" message={format.problem(ends)} /> : null}
      <WhenSection zone={zone} form={form} />
      {limit && !busyReason ? (
        <Banner
          kind="warning"
          message={format.problem(limit)}
          action={{
            label: t('booking.request.seeTrips'),
            onPress: () => router.dismissTo('/my-trips'),
          }}
        />
      ) : null}
      <PartySection form={form} />
      <AccessSection zone={zone} rider={rider} form={form} />
      {origin && destination ? (
        <ZoneMap
          isEmbedded
          label={t('booking.request.map')}
          className="h-52 rounded-3xl border border-line"
          origin={origin}
          destination={destination}
          vehicles="none"
        />
      ) : null}
      <CardFirstSheet {...form.cardQuestion} />
    </Screen>
  );
}

export function RequestScreen(): ReactElement {
  const { t } = useTranslation();
  const zone = useZone();
  const exactZone = useExactZone();
  const rider = useRider();
  const cards = useCards();
  const isLoaded = useDraftStore((state) => state.isLoaded);
  if (isLoaded && exactZone && rider.data && cards.isFetched) {
    return <RequestForm zone={exactZone} rider={rider.data} />;
  }

  const failed = [zone, rider].find(({ data, error }) => !data && error);
  return (
    <Screen title={t('booking.request.title')} step={STEPS.request}>
      {failed ? (
        <ErrorState error={failed.error} onRetry={() => failed.refetch()} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
