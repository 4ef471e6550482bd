import type { ReactElement } from 'react';

import { type Glyph, Icon } from './icon';
import { Tappable, type TappableProps } from './tappable';

export type IconButtonProps = Omit<TappableProps, 'children'> & { icon: Glyph };

export function IconButton({
  icon,
  fill = 'surface',
  className = '',
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Tappable
      fill={fill}
      className={`h-12 w-12 items-center justify-center rounded-full border border-outline ${rest.isDisabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    >
      <Icon icon={icon} size={22} />
    </Tappable>
  );
}
