import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EndMark } from '@/components/map/end-mark';
import { Text } from '@/components/ui/text';
import { typeStyle } from '@/constants/typography';
import { useLayout } from '@/hooks/use-layout';

export type RailStop = { name: string; caption?: string; children?: ReactNode };
export type StopRailProps = { pickup: RailStop; dropoff: RailStop };

function RailRow({ stop, isStart }: { stop: RailStop; isStart: boolean }): ReactElement {
  const { t } = useTranslation();
  const { lineHeight } = typeStyle('small', useLayout().textScale);
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View className="justify-center" style={{ height: lineHeight }}>
          <EndMark isStart={isStart} />
        </View>
        {isStart ? <View className="my-0.5 w-0.5 flex-1 rounded-full bg-line" /> : null}
      </View>
      <View className={`min-w-0 flex-1 gap-1.5 ${isStart ? 'pb-4' : ''}`}>
        <View>
          <Text variant="small" tone="muted">
            {stop.caption ?? t(isStart ? 'map.pickup' : 'map.dropoff')}
          </Text>
          <Text variant="strong">{stop.name}</Text>
        </View>
        {stop.children}
      </View>
    </View>
  );
}

export function StopRail({ pickup, dropoff }: StopRailProps): ReactElement {
  return (
    <View>
      <RailRow stop={pickup} isStart />
      <RailRow stop={dropoff} isStart={false} />
    </View>
  );
}
