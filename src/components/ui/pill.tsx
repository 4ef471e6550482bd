import type { ReactElement } from 'react';

import type { Fill } from '@/constants/theme';

import { type Glyph, Icon } from './icon';
import { Surface } from './surface';
import { Text } from './text';

export type PillProps = { label: string; spoken?: string; fill?: Fill; icon?: Glyph };

export function Pill({ label, spoken, fill = 'tint', icon }: PillProps): ReactElement {
  const tone = fill === 'tint' ? 'action' : 'heading';
  return (
    <Surface
      fill={fill}
      className="max-w-full flex-row items-center gap-1.5 self-start rounded-2xl border border-outline px-3 py-1"
    >
      {icon ? <Icon icon={icon} size={16} tone={tone} /> : null}
      <Text variant="label" tone={tone} spoken={spoken}>
        {label}
      </Text>
    </Surface>
  );
}
