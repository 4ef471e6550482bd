import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useRef } from 'react';
import { type Text as NativeText, View } from 'react-native';

import { announce } from '@/lib/announce';
import { moveFocus } from '@/lib/focus';

import { IconButton } from './icon-button';
import { Text } from './text';

export type StepperProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  decreaseLabel: string;
  increaseLabel: string;
  /** Announced after each press: "2 passengers, total 2 dollars". */
  spokenValue?: string;
};

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  decreaseLabel,
  increaseLabel,
  spokenValue,
}: StepperProps): ReactElement {
  const requested = useRef<number>(null);
  const count = useRef<NativeText>(null);

  useEffect(() => {
    if (requested.current !== value) return;
    requested.current = null;
    // The button just pressed is now disabled, and would drop the focus. On the other button, one
    // press too many would undo a step.
    if (value === max || value === min) moveFocus(count.current);
    announce(spokenValue ?? `${label}: ${value}`);
  }, [label, value, min, max, spokenValue]);

  const step = (by: number): void => {
    requested.current = value + by;
    onChange(value + by);
  };

  return (
    <View
      role="group"
      aria-label={label}
      className="flex-row flex-wrap items-center justify-between gap-3"
    >
      <Text variant="large">{label}</Text>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={Minus}
          label={decreaseLabel}
          fill="secondary"
          isDisabled={value <= min}
          onPress={() => step(-1)}
        />
        <Text ref={count} variant="section" className="min-w-10 text-center">
          {value}
        </Text>
        <IconButton
          icon={Plus}
          label={increaseLabel}
          fill="secondary"
          isDisabled={value >= max}
          onPress={() => step(1)}
        />
      </View>
    </View>
  );
}
