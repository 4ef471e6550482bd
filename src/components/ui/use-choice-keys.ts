import { useState } from 'react';
import { Platform, type View } from 'react-native';

import { moveFocus } from '@/lib/focus';

import type { TappableProps } from './tappable';

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

type ChoiceProps = Pick<TappableProps, 'ref' | 'tabIndex' | 'onKey' | 'onPress'>;

/** Makes a set of choices one tab stop, within which the arrow keys choose. */
export function useChoiceKeys<Value>(
  values: readonly Value[],
  chosen: Value | null,
  onChange: (value: Value) => void,
): (value: Value) => ChoiceProps {
  const [elements] = useState(() => new Map<Value, View | null>());
  const tabStop = values.find((value) => value === chosen) ?? values[0];

  return (value) => ({
    ref: (element) => void elements.set(value, element),
    // On Android, -1 would hide the choice from a keyboard or switch altogether.
    tabIndex: Platform.OS === 'web' && value !== tabStop ? -1 : 0,
    onPress: () => onChange(value),
    onKey: (press) => {
      const step = STEPS[press.key];
      const next = step ? values.at((values.indexOf(value) + step) % values.length) : undefined;
      if (next === undefined) return;
      press.preventDefault();
      onChange(next);
      moveFocus(elements.get(next) ?? null);
    },
  });
}
