import { type Point, POSITION_INTERVAL, type Vehicle } from '@rideshare/rules';
import { useIsFocused } from 'expo-router';
import BusFront from 'lucide-react-native/icons/bus-front';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

import { Surface } from '@/components/ui/surface';
import { Text } from '@/components/ui/text';
import { themes } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { useVehicles } from '@/hooks/use-vehicles';

import { MapPin } from './map-pin';
import { useVanWords, type VanWords, type Words } from './use-van-words';

/** Vans look the same in every theme, as they do on the street. */
const { card: WHITE, accent: GOLD, hero: NAVY, edge: GREY, line: PALE_GREY } = themes.light;

const VanDisc = memo(function VanDisc({ isStale }: { isStale: boolean }): ReactElement {
  return (
    <View
      testID={isStale ? 'van-stale' : 'van-live'}
      className="h-8 w-8 items-center justify-center rounded-full border-[3px]"
      style={{
        backgroundColor: isStale ? PALE_GREY : WHITE,
        borderColor: isStale ? GREY : GOLD,
        boxShadow: `0 0 0 1px ${isStale ? WHITE : `${NAVY}99`}, 0 2px 5px #0B0A1844`,
      }}
    >
      <BusFront size={16} color={isStale ? GREY : NAVY} strokeWidth={2.25} />
    </View>
  );
});

type VanPinProps = Point &
  Pick<Vehicle, 'colour' | 'plate'> & { lastSeen: Words | null; identify: VanWords['identify'] };

/** Takes plain values, so that a van that stands still is skipped and one that moves keeps its name. */
const VanPin = memo(function VanPin({
  lat,
  lon,
  colour,
  plate,
  lastSeen,
  identify,
}: VanPinProps): ReactElement {
  const name = identify({ colour, plate });
  const label = lastSeen ? `${name}. ${lastSeen.spoken}` : name;
  return (
    <MapPin point={{ lat, lon }} label={label} layer={lastSeen ? 1 : 3} isMoving>
      {/* Padded above as much as the tag takes below, so that the disc stays on the position. */}
      <View aria-hidden className={`items-center gap-1 ${lastSeen ? 'pt-7' : 'p-1.5'}`}>
        <VanDisc isStale={Boolean(lastSeen)} />
        {lastSeen ? (
          <Surface fill="secondary" className="rounded-xl border border-edge px-2">
            <Text variant="label">{lastSeen.text}</Text>
          </Surface>
        ) : null}
      </View>
    </MapPin>
  );
});

export function VanPins({ vans }: { vans: Vehicle[] }): ReactElement[] {
  const now = useNow(POSITION_INTERVAL);
  const { identify, lastSeen } = useVanWords();
  return vans.map(({ id, lat, lon, colour, plate, updatedAt }) => (
    <VanPin
      key={id}
      {...{ lat, lon, colour, plate, identify }}
      lastSeen={lastSeen(updatedAt, now)}
    />
  ));
}

const NO_VANS: Vehicle[] = [];

/** The only part of a map that a position tick renders again, and that in short slices. */
export function FleetPins(): ReactElement {
  const fleet = useVehicles(useIsFocused());
  return <VanPins vans={useDeferredValue(fleet.data ?? NO_VANS, NO_VANS)} />;
}
