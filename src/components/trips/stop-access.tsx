import { DOOR_STOP_ID, type Stop } from '@rideshare/rules';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Ban from 'lucide-react-native/icons/ban';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLine } from './icon-line';

const LOOKS = {
  yes: { icon: Accessibility, tone: 'success' },
  no: { icon: Ban, tone: 'muted' },
  unknown: { icon: CircleQuestionMark, tone: 'muted' },
} as const;

export function StopAccess({ stop }: { stop: Stop }): ReactElement | null {
  const { t } = useTranslation();
  if (stop.id === DOOR_STOP_ID) return null;
  return <IconLine {...LOOKS[stop.access]} text={t(`common.access.${stop.access}`)} />;
}

export function RampAccess({ hasRamp }: { hasRamp: boolean }): ReactElement {
  const { t } = useTranslation();
  const answer = hasRamp ? 'yes' : 'no';
  return <IconLine {...LOOKS[answer]} text={t(`trips.ramp.${answer}`)} />;
}
