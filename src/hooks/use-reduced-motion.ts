import { useSystemPreferences } from '@/lib/system-preferences';

export function useReducedMotion(): boolean {
  return useSystemPreferences((preferences) => preferences.lessMotion);
}
