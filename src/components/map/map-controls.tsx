import Focus from 'lucide-react-native/icons/focus';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { useTheme } from '@/hooks/use-theme';

import type { MapCamera } from './types';

const FLOATING = { boxShadow: '0 1px 4px #0B0A1840' };

type MapControlsProps = { camera: RefObject<MapCamera | null>; lift: number };

/** A button for each gesture. In a wide window they keep to the page's column. */
export function MapControls({ camera, lift }: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  // A shadow does not show on a dark map.
  const look = { fill: 'card', style: isDark ? { borderColor: colors.edge } : FLOATING } as const;
  return (
    <View
      pointerEvents="box-none"
      className="absolute w-full max-w-column items-end gap-2 self-center px-3"
      style={{ bottom: lift }}
    >
      <IconButton
        {...look}
        icon={Focus}
        label={t('map.recentre')}
        onPress={() => camera.current?.recentre()}
      />
      <IconButton
        {...look}
        icon={Plus}
        label={t('map.zoomIn')}
        onPress={() => camera.current?.zoomBy(1)}
      />
      <IconButton
        {...look}
        icon={Minus}
        label={t('map.zoomOut')}
        onPress={() => camera.current?.zoomBy(-1)}
      />
    </View>
  );
}
