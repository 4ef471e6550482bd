import {
  type AccessibilityNeed,
  arrangementsFor,
  availableOptions,
  DOOR_STOP_ID,
  type EnhancedOption,
  type Party,
  type Rider,
  type ServiceZone,
  type Stop,
} from '@rideshare/rules';
import { router } from 'expo-router';
import Accessibility from 'lucide-react-native/icons/accessibility';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconLine } from '@/components/trips/icon-line';
import { Button } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { Surface } from '@/components/ui/surface';
import { Heading, Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import type { TripRequestForm } from '@/hooks/use-trip-request';
import { editDraft } from '@/lib/draft-store';

/** Needs that change nothing in the plan, but that the driver is told of. */
const NOTED_NEEDS: AccessibilityNeed[] = [
  'low_vision',
  'deaf',
  'service_animal',
  'wayfinding_help',
];

/**
 * What the rider's needs and options ask of this ride, as one sentence. Null if nothing. Once its
 * `stops` are known, step-free access is promised only if none of them is unconfirmed.
 */
export function useArrangedLine(
  needs: AccessibilityNeed[],
  party: Party,
  stops: Stop[] = [],
): string | null {
  const { t } = useTranslation();
  const format = useFormat();
  const plan = arrangementsFor(needs, party);
  const isConfirmed = stops.every(({ id, accessible }) => accessible || id === DOOR_STOP_ID);
  const parts = [
    plan.wheelchairSpaces > 0 && t('booking.arranged.wheelchair'),
    plan.isStepFree && t('booking.arranged.ramp'),
    plan.isStepFree && isConfirmed && t('booking.arranged.stepFree'),
    plan.isDoorSide && t('booking.arranged.door'),
    plan.nearestStopOnly && t('booking.arranged.nearest'),
    plan.hasExtraBoardingTime && t('booking.arranged.time'),
    plan.seats > party.passengers && t('booking.arranged.attendant'),
    needs.some((need) => NOTED_NEEDS.includes(need)) && t('booking.arranged.note'),
  ].flatMap((part) => part || []);
  return parts.length > 0 ? t('booking.arranged.line', { list: format.list(parts) }) : null;
}

export type AccessSectionProps = { zone: ServiceZone; rider: Rider; form: TripRequestForm };

export function AccessSection({
  zone,
  rider,
  form: { party, now },
}: AccessSectionProps): ReactElement {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const arranged = useArrangedLine(rider.accessibilityNeeds, party);
  const options = availableOptions(rider, zone, now);

  const toggle = (option: EnhancedOption, isChecked: boolean): void => {
    const others = party.enhancedOptions.filter((other) => other !== option);
    editDraft({ enhancedOptions: isChecked ? [...others, option] : others });
  };

  return (
    <>
      <Surface
        fill="surface"
        className={`rounded-2xl border border-outline py-2 pl-4 pr-1 ${isCramped ? 'items-start' : 'flex-row items-center'}`}
      >
        <View className={`max-w-full py-1 ${isCramped ? 'pr-3' : 'flex-1'}`}>
          <IconLine
            icon={Accessibility}
            tone={arranged ? 'body' : 'muted'}
            text={arranged ?? t('booking.arranged.nothing')}
          />
        </View>
        <Button
          variant="quiet"
          label={t('booking.arranged.change')}
          spokenLabel={t('booking.arranged.changeSpoken')}
          onPress={() => router.navigate('/profile')}
        />
      </Surface>
      {options.length > 0 ? (
        <View role="group" aria-label={t('booking.request.options')} className="gap-3">
          <View className="gap-1">
            <Heading variant="large">{t('booking.request.options')}</Heading>
            <Text variant="small" tone="muted">
              {t('booking.request.optionsHint')}
            </Text>
          </View>
          {options.map((option) => (
            <Checkbox
              key={option}
              label={t(`common.options.${option}`)}
              hint={t(`common.optionHints.${option}`)}
              isChecked={party.enhancedOptions.includes(option)}
              onChange={(isChecked) => toggle(option, isChecked)}
            />
          ))}
        </View>
      ) : null}
    </>
  );
}
