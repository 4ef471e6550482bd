import { MAX_COMMENT, ratingInputShape, type Trip } from '@rideshare/rules';
import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnsavedChangesGuard } from '@/components/account/unsaved-changes-guard';
import { useOfflineReason } from '@/components/account/use-offline-reason';
import { Button } from '@/components/ui/button';
import { useForm } from '@/components/ui/form';
import { Screen } from '@/components/ui/screen';
import { EmptyState, ErrorBanner } from '@/components/ui/states';
import { Heading } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useRateTrip } from '@/hooks/use-trips';
import { announce } from '@/lib/announce';
import { hapticSuccess } from '@/lib/haptics';

import { canRate } from './phase';
import { RoutedTrip } from './routed-trip';
import { type Rating, StarPicker } from './star-picker';
import { TripOutcome } from './trip-outcome';
import { WayToDestination } from './way-in-words';

function goHome(): void {
  router.dismissTo('/home');
}

function RatingForm({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const rate = useRateTrip();
  const offlineReason = useOfflineReason();
  const form = useForm({
    shape: ratingInputShape,
    initialValues: { rating: null as Rating | null, comment: '' },
    onSubmit: (input) => rate.mutate({ tripId: trip.id, ...input }),
  });

  // In an effect, so that the guard below has been lifted first.
  const leave = useEffectEvent(() => {
    hapticSuccess();
    announce(t('trips.rate.thanks'));
    goHome();
  });
  useEffect(() => {
    if (rate.isSuccess) leave();
  }, [rate.isSuccess]);

  const { rating, comment } = form.values;
  const unchosen = rating === null ? t('trips.rate.chooseFirst') : null;

  return (
    <Screen
      title={t('trips.rate.title')}
      footer={
        <>
          <ErrorBanner error={rate.error} />
          <Button
            label={t('trips.rate.send')}
            disabledReason={offlineReason ?? unchosen}
            isLoading={rate.isPending}
            onPress={() => void form.submitForm()}
          />
          <Button variant="quiet" label={t('trips.rate.skip')} onPress={goHome} />
        </>
      }
    >
      <View className="gap-3">
        <TripOutcome trip={trip} />
        <WayToDestination trip={trip} />
      </View>
      <View className="gap-2">
        <Heading className="text-center">{t('trips.rate.question')}</Heading>
        <StarPicker
          value={rating}
          onChange={(chosen) => void form.setFieldValue('rating', chosen)}
        />
      </View>
      <TextField
        {...form.field('comment')}
        label={t('trips.rate.comment')}
        hint={t('trips.rate.count', { used: comment.length, max: MAX_COMMENT })}
        multiline
      />
      <UnsavedChangesGuard hasChanges={comment.trim() !== '' && !rate.isSuccess} />
    </Screen>
  );
}

function RateTrip({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  // The form outlives the rating's arrival, or its own answer would unmount it before it could leave.
  const [wasRatable] = useState(canRate(trip));
  if (wasRatable || canRate(trip)) return <RatingForm trip={trip} />;
  const { rating } = trip;
  return (
    <Screen
      title={t('trips.rate.title')}
      footer={<Button label={t('common.done')} onPress={goHome} />}
    >
      <EmptyState
        icon={Star}
        title={rating ? t('trips.rate.given', { rating }) : t('trips.rate.notYet')}
      />
    </Screen>
  );
}

export function RateScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoutedTrip title={t('trips.rate.title')}>{(trip) => <RateTrip trip={trip} />}</RoutedTrip>
  );
}
