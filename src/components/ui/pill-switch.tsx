import type { ReactElement } from 'react';

import { useLayout } from '@/hooks/use-layout';

import { type Glyph, Icon } from './icon';
import { Surface } from './surface';
import { Tappable } from './tappable';
import { Text } from './text';
import { useChoiceKeys } from './use-choice-keys';

export type PillSwitchProps<Value> = {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  options: readonly { value: Value; label: string; icon?: Glyph }[];
  /** `tab` where it switches the content under it, `radio` where it sets a value. */
  role?: 'radio' | 'tab';
};

export function PillSwitch<Value extends string>({
  label,
  value,
  onChange,
  options,
  role = 'radio',
}: PillSwitchProps<Value>): ReactElement {
  const { isCramped } = useLayout();
  const values = options.map((option) => option.value);
  const choice = useChoiceKeys(values, value, onChange);
  return (
    <Surface
      fill="surface"
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={`gap-1 rounded-[28px] border border-outline p-1 ${isCramped ? '' : 'flex-row'}`}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            {...choice(option.value)}
            {...(role === 'tab' ? { 'aria-selected': isChosen } : { 'aria-checked': isChosen })}
            role={role}
            label={option.label}
            fill={isChosen ? 'action' : 'surface'}
            className={`flex-row items-center justify-center gap-2 rounded-3xl px-3 py-2 ${isCramped ? '' : 'flex-1'}`}
          >
            {option.icon ? <Icon icon={option.icon} size={20} /> : null}
            <Text variant="strong" className="text-center">
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Surface>
  );
}
