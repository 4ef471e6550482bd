import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { typeStyle } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';
import { useSettings } from '@/lib/settings-store';

import type { ClockFieldProps } from './clock-field';

/** A browser's date and time inputs hold wall-clock text, so the device's timezone plays no part. */
export function ClockField({
  part,
  label,
  value,
  isInvalid,
  onChange,
}: ClockFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { fontFamily, fontSize } = typeStyle(
    'body',
    useSettings((settings) => settings.textScale),
  );
  return (
    <View className="gap-2">
      <Text variant="strong">{label}</Text>
      <input
        type={part}
        aria-label={label}
        aria-invalid={isInvalid}
        value={value[part]}
        max={part === 'date' ? '9999-12-31' : undefined}
        onChange={(event) => onChange(event.target.value)}
        className={`min-h-14 w-full min-w-0 rounded-2xl bg-card px-3 py-3 ${isInvalid ? 'border-2 border-danger' : 'border border-edge'}`}
        style={{ fontFamily, fontSize, color: colors.body, colorScheme: isDark ? 'dark' : 'light' }}
      />
    </View>
  );
}
