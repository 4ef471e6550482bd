import type { Proposal, TripRequestInput } from '@rideshare/rules';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '@/components/account/use-offline-reason';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CallOperator } from '@/components/ui/call-operator';
import { Screen } from '@/components/ui/screen';
import { ErrorBanner, LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useBooking } from '@/hooks/use-booking';
import { useAddCard, useCards } from '@/hooks/use-cards';
import { useFormat } from '@/hooks/use-format';
import { useOfferRefresh, useStepBack } from '@/hooks/use-offers';
import { useDraftStore } from '@/lib/draft-store';
import { isRunningOut, selectChosenOffer, useOfferStore } from '@/lib/offer-store';

import { CardChoice } from './card-choice';
import { CheckingBanner } from './checking-banner';
import { FareTerms, RideRecap } from './confirm-parts';
import { OfferTimer } from './offer-timer';
import { STEPS } from './steps';

function ConfirmOffer({
  offer,
  request,
}: {
  offer: Proposal;
  request: TripRequestInput;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { book, isSending, failure } = useBooking();
  const { refresh, isRefreshing, error: refreshError } = useOfferRefresh();
  const { addCard, isPending: isAdding, error: cardError } = useAddCard();
  const cards = useCards();
  const offlineReason = useOfflineReason();
  const wasRefreshed = useOfferStore((state) => state.news === 'refreshed');
  const cardId = useDraftStore((state) => state.cardId);

  const isFree = offer.fareCents === 0;
  const isDeclined = failure?.code === 'card_declined';
  const usable = (cards.data ?? []).filter(({ isExpired }) => !isExpired);
  const card =
    usable.find(({ id }) => id === cardId) ??
    usable.find(({ isDefault }) => isDefault) ??
    usable[0];

  const chooseCard = (id: string): void => {
    useDraftStore.setState({ cardId: id });
    if (isDeclined) useOfferStore.setState({ failure: null });
  };
  // Typing a card can outlast the offer. The rider is then shown the same ride at its new time.
  const add = (): void =>
    addCard(({ id }) => {
      chooseCard(id);
      if (isRunningOut(offer)) refresh(offer);
    });

  const mainAction = (): ReactElement => {
    if (failure?.code === 'proposal_unavailable') {
      return (
        <Button
          label={t('booking.offers.unavailable')}
          onPress={() => refresh()}
          isLoading={isRefreshing}
          disabledReason={offlineReason}
        />
      );
    }
    if (!isFree && !card) {
      return (
        <Button
          icon={CreditCard}
          label={t('booking.cardFirst.add')}
          onPress={add}
          isLoading={isAdding}
          isDisabled={cards.isPending}
          disabledReason={offlineReason}
        />
      );
    }
    const label = (amount: string): string =>
      t(isFree ? 'booking.confirm.book' : 'booking.confirm.bookFor', { amount });
    return (
      <Button
        label={label(format.money(offer.fareCents))}
        spokenLabel={label(format.moneySpoken(offer.fareCents))}
        onPress={() => book({ proposalId: offer.id, paymentMethodId: isFree ? null : card?.id })}
        isLoading={isSending}
        isDisabled={isRefreshing}
        disabledReason={offlineReason}
      />
    );
  };

  const footer = (
    <>
      <ErrorBanner error={refreshError ?? failure ?? cardError} />
      <OfferTimer
        offer={offer}
        isHeld={isSending || isAdding}
        isRefreshing={isRefreshing}
        onRefresh={() => refresh(offer)}
      />
      {card && !isFree && !failure && !offlineReason ? (
        <Text variant="small" tone="muted" className="-my-1 text-center">
          {t('booking.confirm.hold')}
        </Text>
      ) : null}
      {mainAction()}
    </>
  );

  return (
    <Screen title={t('booking.confirm.title')} step={STEPS.confirm} footer={footer}>
      {wasRefreshed ? (
        <Banner
          key={offer.id}
          message={t('booking.offers.choiceRefreshed', {
            window: format.windowSpoken(offer.pickupWindowStart, offer.pickupWindowEnd),
          })}
        />
      ) : null}
      <RideRecap offer={offer} request={request} />
      {isFree ? null : (
        <CardChoice
          card={card}
          isLocked={isSending}
          isDeclined={isDeclined}
          onChange={chooseCard}
          adding={{
            onPress: add,
            isLoading: isAdding,
            isDisabled: isSending || offlineReason !== null,
          }}
        />
      )}
      <FareTerms offer={offer} />
    </Screen>
  );
}

export function ConfirmScreen(): ReactElement {
  const { t } = useTranslation();
  const quote = useOfferStore((state) => state.quote);
  const offer = useOfferStore(selectChosenOffer);
  const { isChecking } = useBooking();
  const earlier = quote ? '/book/offers' : '/book';
  useStepBack(offer || isChecking ? null : earlier);

  if (isChecking) {
    return (
      <Screen title={t('booking.confirm.title')} step={STEPS.confirm}>
        <CheckingBanner />
        <LoadingState label={t('booking.checking.wait')} />
        <CallOperator size="small" />
      </Screen>
    );
  }
  if (!quote || !offer) return <Screen title={t('booking.confirm.title')} step={STEPS.confirm} />;
  return <ConfirmOffer offer={offer} request={quote.request} />;
}
