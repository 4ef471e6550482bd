import { metresBetween, type Point, type Stop } from '@rideshare/rules';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { ListRow } from '@/components/ui/list';
import { useFormat } from '@/hooks/use-format';

export type StopRowProps = {
  stop: Stop;
  /** The landmark that a search matched, which then heads the row. */
  alias?: string | null;
  /** Where to measure its distance from. */
  from: Point | null;
  /** What a press does, where the list does not make that plain. */
  action?: string;
  onPress: () => void;
  ref?: Ref<View>;
};

export function StopRow({ stop, alias, from, action, ...rest }: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const name = format.stopName(stop);
  const facts = (distance: (metres: number) => string): string[] =>
    [
      alias && name,
      from && distance(metresBetween(from, stop)),
      t(`common.access.${stop.access}`),
      action,
    ].flatMap((fact) => fact || []);

  return (
    <ListRow
      icon={stop.kind === 'bus' ? Signpost : MapPin}
      label={alias ?? name}
      detail={facts(format.distance).join(' · ')}
      spokenLabel={[alias ?? name, ...facts(format.distanceSpoken)].join(', ')}
      {...rest}
    />
  );
}
