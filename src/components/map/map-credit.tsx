import type { ReactElement } from 'react';

import { Surface } from '@/components/ui/surface';
import { Text } from '@/components/ui/text';

export function MapCredit({ text, lift }: { text: string; lift: number }): ReactElement {
  return (
    <Surface
      fill="page"
      className="pointer-events-none absolute left-3 max-w-[75%] rounded-lg px-1.5"
      style={{ bottom: lift }}
    >
      <Text variant="small" tone="muted">
        {text}
      </Text>
    </Surface>
  );
}
