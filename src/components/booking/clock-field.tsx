import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { toIso, type WallClock } from '@rideshare/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';
import { createFormat } from '@/lib/format';
import { serverNow } from '@/lib/server-clock';
import { useSettings } from '@/lib/settings-store';

export type ClockFieldProps = {
  part: keyof WallClock;
  label: string;
  value: WallClock;
  isInvalid: boolean;
  onChange: (text: string) => void;
};

/** The picker works in UTC, which has no daylight saving, so that it holds any wall-clock time. */
const WALL = 'UTC';

/** The system's own date or time picker. It sets no limits, so that a refusal can give its cause. */
export function ClockField({
  part,
  label,
  value,
  isInvalid,
  onChange,
}: ClockFieldProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const language = useSettings((settings) => settings.language);
  const [isOpen, setIsOpen] = useState(false);
  const format = createFormat({ language, timezone: WALL });
  const wall = Date.parse(
    `${value.date || toIso(serverNow()).slice(0, 10)}T${value.time || '12:00'}:00Z`,
  );
  const written = part === 'date' ? format.date(toIso(wall).slice(0, 10)) : format.clock(wall);
  const shown = value[part] ? written : t('booking.when.unset');

  const picker = {
    mode: part,
    value: new Date(wall),
    timeZoneName: WALL,
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(
        part === 'date' ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16),
      ),
  };
  const close = (): void => setIsOpen(false);

  return (
    <View className="gap-2">
      <Text variant="strong">{label}</Text>
      <Tappable
        label={`${label}: ${shown}`}
        fill="card"
        onPress={() =>
          Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setIsOpen(true)
        }
        className={`min-h-14 justify-center rounded-2xl px-4 py-3 ${isInvalid ? 'border-2 border-danger' : 'border border-edge'}`}
      >
        <Text>{shown}</Text>
      </Tappable>
      <Sheet
        isOpen={isOpen}
        title={label}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <DateTimePicker
          {...picker}
          testID="clock-picker"
          display={part === 'date' ? 'inline' : 'spinner'}
          locale={`${language}-US`}
          themeVariant={isDark ? 'dark' : 'light'}
        />
      </Sheet>
    </View>
  );
}
