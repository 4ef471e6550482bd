import { instantAt, type ServiceZone, type WallClock } from '@rideshare/rules';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, type BannerProps } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import type { TripRequestForm } from '@/hooks/use-trip-request';
import { editDraft } from '@/lib/draft-store';
import { slotNear } from '@/lib/pickup-times';

import { ClockField } from './clock-field';
import { ModeSwitch } from './mode-switch';
import { TimesSheet } from './times-sheet';

type WhenProps = { zone: ServiceZone; form: TripRequestForm };

function schedule({ date, time }: WallClock): void {
  editDraft({ mode: 'scheduled', date, time });
}

function PickupFields({
  zone,
  form: { draft, now, problems },
  children,
}: WhenProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCramped } = useLayout();
  const [isBrowsing, setIsBrowsing] = useState(false);
  const instant = problems.when ? null : instantAt(draft, zone.timezone);

  const suggestFirstTime = useEffectEvent(() => {
    const first = draft.date || draft.time ? null : slotNear(zone, now);
    if (first) editDraft({ date: first.date, time: first.time });
  });
  useEffect(() => suggestFirstTime(), []);

  return (
    <>
      <View className={`gap-3 ${isCramped ? '' : 'flex-row'}`}>
        {(['date', 'time'] as const).map((part) => (
          <View key={part} className={isCramped ? '' : 'flex-1'}>
            <ClockField
              part={part}
              label={t(`booking.when.${part}`)}
              value={draft}
              isInvalid={problems.when !== null}
              onChange={(text) => editDraft({ [part]: text })}
            />
          </View>
        ))}
      </View>
      {children}
      <Text variant="small" tone="muted">
        {instant === null
          ? ''
          : `${t('booking.when.summary', { time: format.dateTime(instant) })}\n`}
        {t('booking.when.notice', {
          notice: format.minutesSpoken(zone.minAdvanceMinutes),
          count: zone.maxAdvanceDays,
        })}
      </Text>
      <Button
        variant="secondary"
        size="small"
        icon={Clock}
        label={t('booking.when.browse')}
        onPress={() => setIsBrowsing(true)}
      />
      {isBrowsing ? (
        <TimesSheet
          zone={zone}
          now={now}
          value={draft}
          onClose={() => setIsBrowsing(false)}
          onPick={(pickup) => {
            schedule(pickup);
            setIsBrowsing(false);
          }}
        />
      ) : null}
    </>
  );
}

/** A time that is refused comes with the nearest one that is not, a press away. */
function PickupRefusal({ zone, form: { draft, now, problems } }: WhenProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const slot = slotNear(zone, now, draft.mode === 'scheduled' ? draft : undefined);
  const action: BannerProps['action'] = slot
    ? {
        label: t('booking.when.scheduleFor', { time: format.time(slot.instant) }),
        onPress: () => schedule(slot),
      }
    : undefined;
  const message =
    problems.when?.code === 'skipped_time'
      ? t('booking.problems.skipped_time')
      : format.problem(problems.when);
  // The times in the message move with the clock, which is no reason to say it again.
  const [firstMessage] = useState(message);
  return (
    <Banner kind="danger" message={message} action={action} isQuiet={message !== firstMessage} />
  );
}

export function WhenSection(props: WhenProps): ReactElement {
  const { draft, problems } = props.form;
  const cause = problems.when?.code;
  const refusal = cause && cause !== 'no_time' ? <PickupRefusal key={cause} {...props} /> : null;
  return (
    <View className="gap-3">
      <ModeSwitch />
      {draft.mode === 'scheduled' ? <PickupFields {...props}>{refusal}</PickupFields> : refusal}
    </View>
  );
}
