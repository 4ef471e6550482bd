import type { Refusal, TripRequestInput } from '@rideshare/rules';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOfflineReason } from '@/components/account/use-offline-reason';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CallOperator } from '@/components/ui/call-operator';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { ErrorBanner } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { OfferRefresh } from '@/hooks/use-offers';
import { placeHref } from '@/hooks/use-start-trip';
import { useZone } from '@/hooks/use-zone';
import { editDraft } from '@/lib/draft-store';
import { useOfferStore } from '@/lib/offer-store';

import { STEPS } from './steps';

export type NoOfferScreenProps = {
  request: TripRequestInput;
  refusal: Refusal;
  refreshing: OfferRefresh;
};

function changeTrip(): void {
  router.dismissTo('/book');
}

function changeTime(): void {
  editDraft({ mode: 'scheduled' });
  changeTrip();
}

export function NoOfferScreen({ request, refusal, refreshing }: NoOfferScreenProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const offlineReason = useOfflineReason();
  const hasPhone = Boolean(useZone().data?.supportPhone);
  const hasRetried = useOfferStore((state) => state.news === 'refreshed');
  const { refresh, isRefreshing, error } = refreshing;
  // A van may come free at any moment; a stop will not appear.
  const mayPass = refusal.code === 'no_vehicle';
  const ends = refusal.end ? [refusal.end] : (['origin', 'destination'] as const);

  const footer = mayPass ? (
    <Button
      label={t('common.retry')}
      onPress={() => refresh()}
      isLoading={isRefreshing}
      disabledReason={offlineReason}
    />
  ) : (
    <Button label={t('booking.noOffer.change')} onPress={changeTrip} />
  );

  return (
    <Screen title={t('booking.noOffer.title')} step={STEPS.offers} footer={footer}>
      <Text>{format.problem(refusal)}</Text>
      {hasRetried && !isRefreshing && !error ? (
        <Banner kind="warning" message={t('booking.noOffer.still')} />
      ) : null}
      <ErrorBanner error={error} />
      <ListGroup title={t('booking.noOffer.tips')}>
        {mayPass ? (
          <ListRow
            icon={CalendarClock}
            label={t(
              request.mode === 'now' ? 'booking.noOffer.schedule' : 'booking.noOffer.otherTime',
            )}
            onPress={changeTime}
          />
        ) : null}
        {mayPass && request.passengers > 1 ? (
          <ListRow icon={Users} label={t('booking.noOffer.fewer')} onPress={changeTrip} />
        ) : null}
        {ends.map((end) => (
          <ListRow
            key={end}
            icon={MapPin}
            label={t(`booking.noOffer.otherPlace.${end}`)}
            onPress={() => router.replace(placeHref(end))}
          />
        ))}
      </ListGroup>
      {hasPhone ? (
        <View className="gap-3">
          <Text tone="muted">{t('booking.noOffer.call')}</Text>
          <CallOperator size="small" />
        </View>
      ) : null}
    </Screen>
  );
}
