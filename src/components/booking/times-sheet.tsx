import type { ServiceZone, WallClock } from '@rideshare/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RadioGroup } from '@/components/ui/radio-group';
import { Sheet } from '@/components/ui/sheet';
import { Heading, Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { bookableDates, slotNear, slotsOn } from '@/lib/pickup-times';

export type TimesSheetProps = {
  zone: ServiceZone;
  now: number;
  value: WallClock;
  onPick: (pickup: WallClock) => void;
  onClose: () => void;
};

const PARTS_OF_DAY = ['night', 'morning', 'afternoon', 'evening'] as const;
type PartOfDay = (typeof PARTS_OF_DAY)[number];

function partOf({ time }: WallClock): PartOfDay {
  return PARTS_OF_DAY[Math.floor(Number(time.slice(0, 2)) / 6)] ?? 'night';
}

/** Offers only times that can be booked: a day, a part of it, then a quarter hour. */
export function TimesSheet({ zone, now, value, onPick, onClose }: TimesSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, setChosen] = useState(() => slotNear(zone, now, value));
  const dates = bookableDates(zone, now);
  const slots = chosen ? slotsOn(zone, chosen.date, now) : [];

  const pickDate = (date: string): void => {
    const later = slotsOn(zone, date, now);
    setChosen(later.find(({ time }) => time >= (chosen?.time ?? '')) ?? later.at(-1) ?? chosen);
  };

  const choices = <Value extends string>(
    label: string,
    current: Value,
    options: { value: Value; label: string }[],
    onChange: (next: Value) => void,
  ): ReactElement => (
    <View className="gap-2">
      <Heading level={3}>{label}</Heading>
      <RadioGroup
        layout="chips"
        label={label}
        value={current}
        options={options}
        onChange={onChange}
      />
    </View>
  );

  const footer = chosen && (
    <Button
      label={t('booking.when.use', { time: format.time(chosen.instant) })}
      onPress={() => onPick({ date: chosen.date, time: chosen.time })}
    />
  );

  return (
    <Sheet isOpen title={t('booking.when.sheet')} onClose={onClose} footer={footer}>
      {chosen ? (
        <>
          {choices(
            t('booking.when.day'),
            chosen.date,
            dates.map((date) => ({ value: date, label: format.day(date) })),
            pickDate,
          )}
          {choices(
            t('booking.when.partOfDay'),
            partOf(chosen),
            [...new Set(slots.map(partOf))].map((part) => ({
              value: part,
              label: t(`booking.when.parts.${part}`),
            })),
            (part) => setChosen(slots.find((slot) => partOf(slot) === part) ?? chosen),
          )}
          {choices(
            t('booking.when.time'),
            chosen.time,
            slots
              .filter((slot) => partOf(slot) === partOf(chosen))
              .map((slot) => ({ value: slot.time, label: format.clock(slot.instant) })),
            (time) => setChosen(slots.find((slot) => slot.time === time) ?? chosen),
          )}
        </>
      ) : (
        <Text>{t('booking.when.none')}</Text>
      )}
    </Sheet>
  );
}
