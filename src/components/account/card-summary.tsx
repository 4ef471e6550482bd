import type { PaymentMethod } from '@rideshare/rules';
import CreditCard from 'lucide-react-native/icons/credit-card';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconDisc } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import { describeCard } from '@/lib/card-text';

export function CardSummary({ card }: { card: PaymentMethod }): ReactElement {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const date = `${String(card.expMonth).padStart(2, '0')}/${card.expYear}`;

  return (
    <View className="flex-row items-center gap-3">
      {isCramped ? null : (
        <IconDisc
          icon={card.isExpired ? TriangleAlert : CreditCard}
          fill={card.isExpired ? 'danger' : 'tint'}
        />
      )}
      <View className="min-w-0 flex-1 gap-0.5">
        <Text variant="strong">{describeCard(t, card)}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="small" tone={card.isExpired ? 'danger' : 'muted'}>
            {t(card.isExpired ? 'account.cards.expiredOn' : 'account.cards.expires', { date })}
          </Text>
          {card.isDefault ? <Pill label={t('account.cards.default')} /> : null}
        </View>
      </View>
    </View>
  );
}
