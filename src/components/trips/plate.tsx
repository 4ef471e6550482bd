import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { themes } from '@/constants/theme';

const { card: PAPER, night: INK } = themes.light;

/** Dark on white in every theme, like the plate that the rider is looking for. */
export function Plate({
  plate,
  isHuge = false,
}: {
  plate: string;
  isHuge?: boolean;
}): ReactElement {
  return (
    <View
      className={`max-w-full ${isHuge ? 'rounded-2xl border-4 px-4 py-3' : 'rounded-xl border-2 px-3 py-1'}`}
      style={{ backgroundColor: PAPER, borderColor: INK }}
    >
      <Text
        variant={isHuge ? 'display' : 'title'}
        className="text-center"
        style={{ color: INK, letterSpacing: 1.5 }}
      >
        {plate}
      </Text>
    </View>
  );
}
