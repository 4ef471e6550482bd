import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useReducedMotion } from '@/hooks/use-reduced-motion';

import { Icon } from './icon';
import { useInk } from './surface';

/** Decoration: the text beside it says what is happening. */
export function Spinner(): ReactElement {
  const color = useInk('action');
  if (useReducedMotion()) return <Icon icon={Hourglass} size={20} tone="action" />;
  return (
    <View aria-hidden>
      <ActivityIndicator color={color} />
    </View>
  );
}
