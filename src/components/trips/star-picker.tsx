import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useChoiceKeys } from '@/components/ui/use-choice-keys';
import { useTheme } from '@/hooks/use-theme';

const RATINGS = [1, 2, 3, 4, 5] as const;
const MEANINGS = { 1: 'awful', 2: 'bad', 3: 'okay', 4: 'good', 5: 'great' } as const;
export type Rating = (typeof RATINGS)[number];

export type StarPickerProps = { value: Rating | null; onChange: (rating: Rating) => void };

export function StarPicker({ value, onChange }: StarPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const choice = useChoiceKeys(RATINGS, value, onChange);
  const nameOf = (count: Rating): string =>
    `${t('trips.rate.stars', { count })}, ${t(`trips.rate.meanings.${MEANINGS[count]}`)}`;

  return (
    <View className="gap-1">
      <View
        role="radiogroup"
        aria-label={t('trips.rate.question')}
        className="flex-row justify-center"
      >
        {RATINGS.map((rating) => {
          const isLit = value !== null && rating <= value;
          return (
            <Tappable
              key={rating}
              {...choice(rating)}
              role="radio"
              label={nameOf(rating)}
              aria-checked={rating === value}
              className="h-16 max-w-16 flex-1 items-center justify-center rounded-2xl"
            >
              <Star
                aria-hidden
                size={44}
                strokeWidth={1.5}
                color={isLit ? colors.heading : colors.edge}
                fill={isLit ? colors.accent : 'none'}
              />
            </Tappable>
          );
        })}
      </View>
      <Text
        aria-hidden
        variant={value ? 'strong' : 'body'}
        tone={value ? 'heading' : 'muted'}
        className="text-center"
      >
        {value ? nameOf(value) : t('trips.rate.choose')}
      </Text>
    </View>
  );
}
