import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useId } from 'react';

import { Caption } from './caption';
import { Icon } from './icon';
import { Surface } from './surface';
import { Tappable } from './tappable';

export type CheckboxProps = {
  label: string;
  hint?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
};

export function Checkbox({
  label,
  hint,
  isChecked,
  onChange,
  isDisabled,
}: CheckboxProps): ReactElement {
  const hintId = useId();
  return (
    <Tappable
      role="checkbox"
      label={label}
      description={hint ? { id: hintId, text: hint } : undefined}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      fill={isChecked ? 'tint' : 'card'}
      className={`min-h-14 flex-row items-center gap-3 rounded-2xl border px-4 py-3 ${isChecked ? 'border-action' : 'border-line'}`}
    >
      <Surface
        fill={isChecked ? 'action' : 'card'}
        className={`h-7 w-7 items-center justify-center rounded-lg border-2 ${isChecked ? 'border-action' : 'border-edge'}`}
      >
        {isChecked ? <Icon icon={Check} size={18} /> : null}
      </Surface>
      <Caption label={label} hint={hint} hintId={hintId} />
    </Tappable>
  );
}
