import type { PaymentMethod } from '@rideshare/rules';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RadioGroup } from '@/components/ui/radio-group';
import { useReveal } from '@/components/ui/scroll-body';
import { QueryState } from '@/components/ui/states';
import { Heading, Text } from '@/components/ui/text';
import { useCards } from '@/hooks/use-cards';
import { describeCard } from '@/lib/card-text';

export type CardChoiceProps = {
  card: PaymentMethod | undefined;
  isLocked: boolean;
  isDeclined: boolean;
  onChange: (cardId: string) => void;
  adding: { onPress: () => void; isLoading: boolean; isDisabled: boolean };
};

export function CardChoice({
  card,
  isLocked,
  isDeclined,
  onChange,
  adding,
}: CardChoiceProps): ReactElement {
  const { t } = useTranslation();
  const section = useReveal(isDeclined);
  const label = t('booking.confirm.card');

  return (
    <View ref={section} className="-mt-3">
      <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <Heading variant="large">{label}</Heading>
        {card ? (
          <Button {...adding} variant="quiet" icon={Plus} label={t('booking.confirm.addAnother')} />
        ) : null}
      </View>
      <QueryState
        query={useCards()}
        empty={<Text tone="muted">{t('booking.confirm.noCard')}</Text>}
      >
        {(cards) => (
          <RadioGroup
            label={label}
            value={card?.id ?? null}
            onChange={(id) => isLocked || onChange(id)}
            options={cards.map((each) => ({
              value: each.id,
              label: each.isExpired
                ? t('booking.confirm.expiredCard', { card: describeCard(t, each) })
                : describeCard(t, each),
              isDisabled: each.isExpired,
            }))}
          />
        )}
      </QueryState>
    </View>
  );
}
