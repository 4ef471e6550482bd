import { useWindowDimensions } from 'react-native';

import { useSettings } from '@/lib/settings-store';

export type Layout = {
  /** The app's text size times the system's. */
  textScale: number;
  /** Too narrow, for this text size, to put things side by side. */
  isCramped: boolean;
  /** Too low, for this text size, to pin anything that could scroll instead. */
  isShort: boolean;
};

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = useSettings((settings) => settings.textScale) * fontScale;
  return { textScale, isCramped: width / textScale < 300, isShort: height / textScale < 480 };
}
