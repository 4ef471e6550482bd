import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
  type Ref,
  useId,
} from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';

import { Caption } from './caption';
import { type Glyph, Icon, IconDisc } from './icon';
import { Surface } from './surface';
import { Tappable } from './tappable';
import { Heading, Spoken } from './text';

export const ROW_CLASSES =
  'focus-inside min-h-16 flex-row items-center gap-3 rounded-2xl px-4 py-3';

export type ListGroupProps = { title?: string; children: ReactNode };

export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-3">
      {title ? <Heading variant="large">{title}</Heading> : null}
      <Surface fill="card" role="list" className="rounded-2xl border border-line">
        {rows.map((row, index) => (
          <View key={row.key} role="listitem" className={index > 0 ? 'border-t border-line' : ''}>
            {row}
          </View>
        ))}
      </Surface>
    </View>
  );
}

export type ListRowProps = {
  label: string;
  detail?: string;
  icon?: Glyph;
  onPress?: () => void;
  /** Replaces both label and detail for screen readers. */
  spokenLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Stands beside the row, not inside it, so it may hold controls of its own. */
  trailing?: ReactNode;
  /** Reaches a row that can be pressed. */
  ref?: Ref<View>;
};

export function ListRow({
  label,
  detail,
  icon,
  onPress,
  spokenLabel,
  isDestructive = false,
  isDisabled = false,
  trailing,
  ref,
}: ListRowProps): ReactElement {
  const { isCramped } = useLayout();
  const detailId = useId();
  const enabledTone = isDestructive ? 'danger' : 'heading';
  const className = `${ROW_CLASSES} ${trailing && !isCramped ? 'flex-1' : ''}`;
  const content = (
    <>
      {icon && !isCramped ? (
        <IconDisc icon={icon} fill={isDestructive ? 'danger' : 'tint'} />
      ) : null}
      <Caption
        label={label}
        hint={detail}
        hintId={detailId}
        tone={isDisabled ? 'muted' : enabledTone}
      />
    </>
  );

  let row = <View className={className}>{content}</View>;
  if (onPress) {
    row = (
      <Tappable
        ref={ref}
        label={spokenLabel ?? label}
        description={detail && !spokenLabel ? { id: detailId, text: detail } : undefined}
        onPress={onPress}
        isDisabled={isDisabled}
        className={className}
      >
        {content}
        {trailing || isCramped ? null : <Icon icon={ChevronRight} size={20} tone="muted" />}
      </Tappable>
    );
  } else if (spokenLabel) {
    row = (
      <Spoken label={spokenLabel} className={className}>
        {content}
      </Spoken>
    );
  }

  if (!trailing) return row;
  return (
    <View className={isCramped ? '' : 'flex-row items-center'}>
      {row}
      <View className={`flex-row flex-wrap items-center gap-2 ${isCramped ? 'px-4 pb-3' : 'pr-4'}`}>
        {trailing}
      </View>
    </View>
  );
}
