import { OFFER_LIFETIME, OFFER_WARNING, type Proposal, SECOND } from '@rideshare/rules';
import { useIsFocused } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconLine } from '@/components/trips/icon-line';
import { Button } from '@/components/ui/button';
import { Surface } from '@/components/ui/surface';
import { useIsOffline } from '@/hooks/use-connection';
import { useNow } from '@/hooks/use-now';
import { announce } from '@/lib/announce';
import { hapticWarning } from '@/lib/haptics';
import { dropOffers, useOfferStore } from '@/lib/offer-store';

export type OfferTimerProps = {
  offer: Proposal;
  /** Something is under way whose answer matters more than the clock. */
  isHeld?: boolean;
  isRefreshing: boolean;
  onRefresh: () => void;
};

/** Counts down on the server's clock, warns once, and at zero gives the offers up. */
export function OfferTimer({
  offer,
  isHeld = false,
  isRefreshing,
  onRefresh,
}: OfferTimerProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const left = Math.max(0, Math.min(Date.parse(offer.expiresAt) - useNow(SECOND), OFFER_LIFETIME));
  const seconds = Math.ceil(left / SECOND);
  const isLow = left <= OFFER_WARNING;
  const isOver = left === 0;
  const isRunning = isFocused && !isHeld && !isRefreshing;
  const { requestId } = offer;

  useEffect(() => {
    if (!isRunning || !isLow) return;
    if (isOver) return dropOffers('expired');
    if (useOfferStore.getState().warnedAbout === requestId) return;
    useOfferStore.setState({ warnedAbout: requestId });
    hapticWarning();
    announce(t('booking.offers.warning'));
  }, [isRunning, isLow, isOver, requestId, t]);

  return (
    <Surface
      fill={isLow ? 'warning' : 'surface'}
      className="flex-row flex-wrap items-center justify-between gap-x-2 rounded-[28px] border border-outline p-1"
    >
      <View role="timer" className="max-w-full py-2 pl-3">
        <IconLine
          icon={isLow ? TriangleAlert : Timer}
          variant="body"
          tone="heading"
          text={t('booking.offers.left', { seconds })}
          spoken={t('booking.offers.leftSpoken', { count: seconds })}
        />
      </View>
      <Button
        variant={isLow ? 'primary' : 'quiet'}
        size="small"
        icon={RefreshCw}
        label={t('booking.offers.refresh')}
        spokenLabel={t('booking.offers.refreshSpoken')}
        isLoading={isRefreshing}
        isDisabled={isOffline || isHeld}
        onPress={onRefresh}
      />
    </Surface>
  );
}
