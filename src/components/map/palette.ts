import type { ThemeName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type Ground = Record<'land' | 'outside' | 'street' | 'majorStreet', string>;
export type MapPalette = Ground & Record<'zone' | 'name' | 'stop' | 'stopFill' | 'walk', string>;

const GROUNDS: Record<ThemeName, Ground> = {
  light: { land: '#DFE8F6', outside: '#F2F3F6', street: '#FFFFFF', majorStreet: '#FDEBBB' },
  dark: { land: '#1A1C3B', outside: '#0F0E1F', street: '#33365C', majorStreet: '#514F80' },
  contrast: { land: '#FFFFFF', outside: '#E0E0E0', street: '#949494', majorStreet: '#595959' },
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
