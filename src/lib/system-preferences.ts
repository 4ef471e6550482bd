import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

export const useSystemPreferences = create(() => ({ moreContrast: false, lessMotion: false }));

const setContrast = (moreContrast: boolean): void =>
  useSystemPreferences.setState({ moreContrast });
const setMotion = (lessMotion: boolean): void => useSystemPreferences.setState({ lessMotion });

void AccessibilityInfo.isReduceMotionEnabled().then(setMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', setMotion);

if (Platform.OS === 'ios') {
  void AccessibilityInfo.isDarkerSystemColorsEnabled().then(setContrast);
  AccessibilityInfo.addEventListener('darkerSystemColorsChanged', setContrast);
} else {
  void AccessibilityInfo.isHighTextContrastEnabled().then(setContrast);
  AccessibilityInfo.addEventListener('highTextContrastChanged', setContrast);
}
