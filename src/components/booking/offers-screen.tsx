import type { Proposal } from '@rideshare/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Screen } from '@/components/ui/screen';
import { ErrorBanner } from '@/components/ui/states';
import { useLayout } from '@/hooks/use-layout';
import { useOfferRefresh, useStepBack } from '@/hooks/use-offers';
import { probeServer } from '@/lib/api';
import { hapticPress } from '@/lib/haptics';
import { chooseOffer, useOfferStore } from '@/lib/offer-store';

import { NoOfferScreen } from './no-offer-screen';
import { OfferCard } from './offer-card';
import { OfferTimer } from './offer-timer';
import { STEPS } from './steps';

function choose(offer: Proposal): void {
  hapticPress();
  chooseOffer(offer.id);
  // Reads the server's clock afresh, so that a lapsed offer is caught before a card is chosen.
  void probeServer();
  router.navigate('/book/confirm');
}

export function OffersScreen(): ReactElement {
  const { t } = useTranslation();
  const quote = useOfferStore((state) => state.quote);
  const news = useOfferStore((state) => state.news);
  const isBooking = useOfferStore((state) => state.unanswered !== null);
  const { isShort } = useLayout();
  const refreshing = useOfferRefresh();
  useStepBack(quote ? null : '/book');

  const first = quote?.offers[0];
  if (quote?.refusal) {
    return (
      <NoOfferScreen request={quote.request} refusal={quote.refusal} refreshing={refreshing} />
    );
  }
  if (!quote || !first) return <Screen title={t('booking.offers.title')} step={STEPS.offers} />;

  const { request, offers } = quote;
  const { refresh, isRefreshing, error } = refreshing;
  const timer = (
    <>
      <ErrorBanner error={error} />
      <OfferTimer
        offer={first}
        isHeld={isBooking}
        isRefreshing={isRefreshing}
        onRefresh={() => refresh()}
      />
    </>
  );

  return (
    <Screen
      title={t('booking.offers.title')}
      subtitle={t('booking.offers.subtitle', {
        place: request.destLabel ?? first.dropoffStop.name,
        party: t('booking.request.party', { count: request.passengers }),
      })}
      step={STEPS.offers}
      footer={isShort ? null : timer}
    >
      {/* Where nothing is pinned, the rider must meet the clock before the offers, not after. */}
      {isShort ? timer : null}
      {news === 'refreshed' ? (
        <Banner key={first.requestId} message={t('booking.offers.refreshed')} />
      ) : null}
      {news === 'choice_gone' ? (
        <Banner kind="warning" message={t('booking.offers.choiceGone')} />
      ) : null}
      <View className="gap-4">
        {offers.map((offer, index) => (
          <OfferCard
            key={offer.id}
            offer={offer}
            number={index + 1}
            count={offers.length}
            onChoose={() => choose(offer)}
          />
        ))}
      </View>
    </Screen>
  );
}
