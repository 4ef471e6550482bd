import type { ThemeName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type Ground = Record<'land' | 'street' | 'majorStreet', string>;
export type MapPalette = Ground & Record<'zone' | 'name' | 'stop' | 'stopFill' | 'walk', string>;

const GROUNDS: Record<ThemeName, Ground> = {
  light: { land: '#E9EDF4', street: '#FFFFFF', majorStreet: '#FBE7B2' },
  dark: { land: '#14132A', street: '#302F52', majorStreet: '#4B4878' },
  contrast: { land: '#FFFFFF', street: '#949494', majorStreet: '#595959' },
};

export function useMapPalette(): MapPalette {
  const { name, colors } = useTheme();
  return {
    ...GROUNDS[name],
    zone: colors.action,
    name: colors.muted,
    stop: colors.edge,
    stopFill: colors.card,
    walk: colors.action,
  };
}
