import type { PaymentMethod } from '@rideshare/rules';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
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
      <View className="flex-row items-center gap-3">
        <View className="min-w-0 flex-1">
          <CardSummary card={card} />
        </View>
        <IconButton
          icon={Trash}
          label={t('account.deleteSpoken', { name })}
          onPress={onDelete}
          isDisabled={isOffline}
        />
      </View>
      <ErrorBanner error={setDefault.error} />
      {card.isDefault || card.isExpired ? null : (
        <Button
          variant="secondary"
          size="small"
          label={t('account.cards.makeDefault')}
          spokenLabel={t('account.cards.makeDefaultSpoken', { card: name })}
          onPress={() => setDefault.mutate(card.id, { onSuccess })}
          isLoading={setDefault.isPending}
          isDisabled={isOffline}
        />
      )}
    </Card>
  );
}
