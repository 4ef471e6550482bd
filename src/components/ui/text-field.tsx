import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, type Ref, useId } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { typeStyle } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';
import { useSettings } from '@/lib/settings-store';

import { Icon } from './icon';
import { Text } from './text';

export type TextFieldProps = TextInputProps & {
  label: string;
  hint?: string;
  error?: string | null;
  ref?: Ref<TextInput>;
};

export function TextField({ label, hint, error, ...rest }: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const textScale = useSettings((settings) => settings.textScale);
  const { fontFamily, fontSize } = typeStyle('body', textScale);
  const noteId = useId();
  const note = [error, hint].filter(Boolean).join(' ') || undefined;

  return (
    <View className="gap-2">
      <Text variant="strong">{label}</Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={note && noteId}
        accessibilityHint={note}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.muted}
        textAlignVertical={rest.multiline ? 'top' : 'center'}
        // A browser would drop the focus on Enter, and a screen reader would lose its place.
        blurOnSubmit={Platform.OS === 'web' ? false : undefined}
        {...rest}
        className={`rounded-2xl bg-card px-4 py-3 ${rest.multiline ? 'min-h-32' : 'min-h-14'} ${error ? 'border-2 border-danger' : 'border border-edge'}`}
        style={{ fontFamily, fontSize, color: colors.body }}
      />
      {note ? (
        <View id={noteId} className="gap-1">
          {error ? <FieldError message={error} /> : null}
          {hint ? (
            <Text variant="small" tone="muted">
              {hint}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Icon icon={CircleAlert} size={20} tone="danger" />
      <Text variant="label" tone="danger">
        {message}
      </Text>
    </View>
  );
}
