import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/use-layout';

import { ZoneMap, type ZoneMapProps } from './zone-map';

const TOP_BAR = 56;
const PANEL_OVERLAP = 24;

/** The map of a `MapScreen`: under its buttons and panel, or inside its page where room is short. */
export function ScreenMap(props: ZoneMapProps): ReactElement {
  const { isShort } = useLayout();
  const { top } = useSafeAreaInsets();
  const covered = isShort ? undefined : { top: top + TOP_BAR, bottom: PANEL_OVERLAP };
  return <ZoneMap {...props} className="flex-1" isEmbedded={isShort} covered={covered} />;
}
