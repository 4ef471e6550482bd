import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { Text } from './text';

export type CaptionProps = { label: string; hint?: string; hintId?: string; tone?: Tone };

/** The words of a row or a choice: a label, and a quieter line under it. */
export function Caption({ label, hint, hintId, tone }: CaptionProps): ReactElement {
  return (
    <View className="min-w-0 flex-1 gap-0.5">
      <Text variant="strong" tone={tone}>
        {label}
      </Text>
      {hint ? (
        <Text id={hintId} variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
