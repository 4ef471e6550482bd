import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EndMark } from '@/components/map/end-mark';
import { IconButton } from '@/components/ui/icon-button';
import { Surface } from '@/components/ui/surface';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useEndNames } from '@/hooks/use-end-names';
import { useLayout } from '@/hooks/use-layout';
import { placeHref } from '@/hooks/use-start-trip';
import type { TripRequestForm } from '@/hooks/use-trip-request';
import { announce } from '@/lib/announce';
import { type Draft, editDraft, type EndName } from '@/lib/draft-store';

export function EndsCard({ form }: { form: TripRequestForm }): ReactElement {
  const { t } = useTranslation();
  const { nameOf } = useEndNames();
  const { isCramped } = useLayout();
  const { draft, isOriginHere, isLocating } = form;

  const name = (end: EndName, place: Draft[EndName]): string =>
    place ? nameOf(place) : t(`booking.request.choose.${end}`);
  const sentence = (end: EndName, place: string): string =>
    t('booking.request.end', { end: t(`booking.request.${end}`), place });

  const swap = (): void => {
    const { origin, destination } = draft;
    editDraft({ origin: destination, destination: origin });
    announce(
      `${sentence('origin', name('origin', destination))}. ${sentence('destination', name('destination', origin))}.`,
    );
  };

  const row = (end: EndName): ReactElement => {
    const isOrigin = end === 'origin';
    const place = isOrigin && isLocating ? t('booking.place.locating') : name(end, draft[end]);
    const isHere = isOrigin && isOriginHere;
    return (
      <Tappable
        label={sentence(end, isHere ? `${t('booking.place.here')}, ${place}` : place)}
        onPress={() => router.navigate(placeHref(end))}
        className="focus-inside min-h-16 flex-row items-center gap-3 rounded-3xl px-4 py-3"
      >
        <EndMark isStart={isOrigin} />
        <View className="min-w-0 flex-1">
          <Text variant="small" tone="muted">
            {t(isHere ? 'booking.request.fromHere' : `booking.request.${end}`)}
          </Text>
          <Text variant="large" tone={draft[end] ? 'heading' : 'action'}>
            {place}
          </Text>
        </View>
      </Tappable>
    );
  };

  return (
    <Surface
      fill="card"
      className={`rounded-3xl border border-line ${isCramped ? '' : 'flex-row items-center'}`}
    >
      <View className={isCramped ? '' : 'flex-1'}>
        {row('origin')}
        <View className="ml-11 border-t border-line" />
        {row('destination')}
      </View>
      <IconButton
        icon={ArrowUpDown}
        label={t('booking.request.swap')}
        fill="secondary"
        isDisabled={!draft.origin || !draft.destination}
        onPress={swap}
        className={isCramped ? 'mb-3 mr-3 self-end' : 'mx-3'}
      />
    </Surface>
  );
}
