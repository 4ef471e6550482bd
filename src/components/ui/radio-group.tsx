import Check from 'lucide-react-native/icons/check';
import { type ReactElement, type ReactNode, useId } from 'react';
import { View } from 'react-native';

import { Caption } from './caption';
import { Icon } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';
import { useChoiceKeys } from './use-choice-keys';

export type RadioOption<Value> = {
  value: Value;
  label: string;
  hint?: string;
  spokenLabel?: string;
  language?: string;
  /** Shown on a card in place of the label and hint. */
  content?: ReactNode;
  isDisabled?: boolean;
};

export type RadioGroupProps<Value> = {
  /** For screen readers; show a heading above the group as well. */
  label: string;
  value: Value | null;
  onChange: (value: Value) => void;
  options: readonly RadioOption<Value>[];
  layout?: 'cards' | 'chips';
};

export function RadioGroup<Value extends string | number>({
  label,
  value,
  onChange,
  options,
  layout = 'cards',
}: RadioGroupProps<Value>): ReactElement {
  const enabled = options.filter((option) => !option.isDisabled).map((option) => option.value);
  const choice = useChoiceKeys(enabled, value, onChange);
  const Option = layout === 'cards' ? RadioCard : RadioChip;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={layout === 'cards' ? 'gap-3' : 'flex-row flex-wrap gap-2'}
    >
      {options.map((option) => (
        <Option
          key={option.value}
          option={option}
          control={{
            ...choice(option.value),
            role: 'radio',
            label: option.spokenLabel ?? option.label,
            language: option.language,
            'aria-checked': option.value === value,
            isDisabled: option.isDisabled,
          }}
        />
      ))}
    </View>
  );
}

type OptionProps = { option: RadioOption<unknown>; control: Omit<TappableProps, 'children'> };

function RadioCard({ option, control }: OptionProps): ReactElement {
  const hintId = useId();
  const isChosen = control['aria-checked'];
  const hint = option.content ? undefined : option.hint;
  return (
    <Tappable
      {...control}
      description={hint ? { id: hintId, text: hint } : undefined}
      fill={isChosen ? 'tint' : 'card'}
      className={`flex-row gap-3 rounded-2xl ${option.content ? 'items-start' : 'items-center'} ${isChosen ? 'border-2 border-action p-[15px]' : 'border border-line p-4'}`}
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-full border-2 ${isChosen ? 'border-action' : 'border-edge'} ${option.isDisabled ? 'opacity-40' : ''}`}
      >
        {isChosen ? <View className="h-3 w-3 rounded-full bg-action" /> : null}
      </View>
      {option.content ? (
        <View className="min-w-0 flex-1">{option.content}</View>
      ) : (
        <Caption
          label={option.label}
          hint={hint}
          hintId={hintId}
          tone={option.isDisabled ? 'muted' : 'heading'}
        />
      )}
    </Tappable>
  );
}

function RadioChip({ option, control }: OptionProps): ReactElement {
  const isChosen = control['aria-checked'];
  return (
    <Tappable
      {...control}
      fill={isChosen ? 'action' : 'surface'}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-3xl border border-outline px-4 py-2 ${option.isDisabled ? 'opacity-40' : ''}`}
    >
      {isChosen ? <Icon icon={Check} size={16} /> : null}
      <Text variant="strong">{option.label}</Text>
    </Tappable>
  );
}
