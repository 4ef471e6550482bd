import { create } from 'zustand';

const contrast = matchMedia('(prefers-contrast: more)');
const motion = matchMedia('(prefers-reduced-motion: reduce)');

function read(): { moreContrast: boolean; lessMotion: boolean } {
  return { moreContrast: contrast.matches, lessMotion: motion.matches };
}

export const useSystemPreferences = create(read);

for (const query of [contrast, motion]) {
  query.addEventListener('change', () => useSystemPreferences.setState(read()));
}
