import type { PaymentMethod } from '@rideshare/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/states';
import { useSetDefaultCard } from '@/hooks/use-cards';
import { useIsOffline } from '@/hooks/use-connection';
import { describeCard } from '@/lib/card-text';

import { CardSummary } from './card-summary';

export type SavedCardProps = {
  card: PaymentMethod;
  onChanged: (outcome: string) => void;
  onDelete: () => void;
};

export function SavedCard({ card, onChanged, onDelete }: SavedCardProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const setDefault = useSetDefaultCard();
  const name = describeCard(t, card);
  const onSuccess = (): void => onChanged(t('account.cards.madeDefault', { card: name }));

  return (
    <Card role="listitem">
      <CardSummary card={card} />
      <ErrorBanner error={setDefault.error} />
      <View className="-mb-2 flex-row flex-wrap justify-end border-t border-line pt-2">
        {card.isDefault || card.isExpired ? null : (
          <Button
            variant="quiet"
            label={t('account.cards.makeDefault')}
            spokenLabel={t('account.cards.makeDefaultSpoken', { card: name })}
            onPress={() => setDefault.mutate(card.id, { onSuccess })}
            isLoading={setDefault.isPending}
            isDisabled={isOffline}
          />
        )}
        <Button
          variant="quiet"
          label={t('common.delete')}
          spokenLabel={t('account.deleteSpoken', { name })}
          onPress={onDelete}
          isDisabled={isOffline}
        />
      </View>
    </Card>
  );
}
