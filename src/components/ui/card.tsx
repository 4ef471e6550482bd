import type { ReactElement } from 'react';

import { Surface, type SurfaceProps } from './surface';

export function Card({
  fill = 'card',
  className = '',
  ...rest
}: Partial<SurfaceProps>): ReactElement {
  return (
    <Surface
      fill={fill}
      className={`gap-3 rounded-2xl border p-4 ${fill === 'card' ? 'border-line' : 'border-outline'} ${className}`}
      {...rest}
    />
  );
}
