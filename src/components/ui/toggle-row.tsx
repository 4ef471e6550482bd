import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useId } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';

import { Caption } from './caption';
import { type Glyph, Icon, IconDisc } from './icon';
import { ROW_CLASSES } from './list';
import { Surface } from './surface';
import { Tappable } from './tappable';

export type ToggleRowProps = {
  label: string;
  hint?: string;
  icon?: Glyph;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
};

/** A row of a ListGroup that is one switch from edge to edge. */
export function ToggleRow({
  label,
  hint,
  icon,
  isOn,
  onChange,
  isDisabled,
}: ToggleRowProps): ReactElement {
  const { isCramped } = useLayout();
  const hintId = useId();
  return (
    <Tappable
      role="switch"
      label={label}
      description={hint ? { id: hintId, text: hint } : undefined}
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={ROW_CLASSES}
    >
      {icon && !isCramped ? <IconDisc icon={icon} /> : null}
      <Caption label={label} hint={hint} hintId={hintId} />
      <Surface
        fill={isOn ? 'action' : 'surface'}
        className={`h-8 w-[52px] justify-center rounded-full border-2 px-0.5 ${isOn ? 'items-end border-action' : 'items-start border-edge'}`}
      >
        {isOn ? (
          <Surface fill="card" className="h-6 w-6 items-center justify-center rounded-full">
            <Icon icon={Check} size={16} tone="action" />
          </Surface>
        ) : (
          <View className="ml-1 h-4 w-4 rounded-full bg-edge" />
        )}
      </Surface>
    </Tappable>
  );
}
