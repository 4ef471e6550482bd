import { type StyleProp, StyleSheet } from 'react-native';

/**
 * Use this, never an array, for the `style` of an element that has a `className`. In a browser
 * NativeWind pushes its classes onto a style array, and React Compiler keeps that array between
 * renders, so a class that was once set would never go away.
 */
export function mergeStyles<Style>(base: StyleProp<Style>, extra: StyleProp<Style>): Style {
  return StyleSheet.flatten([base, extra] as StyleProp<Style>) as Style;
}
