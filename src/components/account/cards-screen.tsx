import type { PaymentMethod } from '@rideshare/rules';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyState, ErrorBanner, QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAddCard, useCards, useDeleteCard } from '@/hooks/use-cards';
import { useZone } from '@/hooks/use-zone';
import { describeCard } from '@/lib/card-text';

import { ConfirmSheet } from './confirm-sheet';
import { SavedCard } from './saved-card';
import { useOfflineReason } from './use-offline-reason';

export function CardsScreen(): ReactElement {
  const { t } = useTranslation();
  const cards = useCards();
  const adding = useAddCard();
  const deletion = useDeleteCard();
  const isFree = useZone().data?.flatFareCents === 0;
  const offlineReason = useOfflineReason();
  const [outcome, setOutcome] = useState<string | null>(null);
  const [unwanted, setUnwanted] = useState<PaymentMethod | null>(null);
  const unwantedName = unwanted ? describeCard(t, unwanted) : '';

  const closeSheet = (): void => {
    setUnwanted(null);
    deletion.reset();
  };
  const confirmDelete = (): void => {
    const onSuccess = (): void => {
      closeSheet();
      setOutcome(t('account.deleted', { name: unwantedName }));
    };
    if (unwanted) deletion.mutate(unwanted.id, { onSuccess });
  };
  const add = (): void => {
    setOutcome(null);
    adding.addCard((card) => setOutcome(t('account.cards.added', { card: describeCard(t, card) })));
  };
  const footer = (
    <>
      {adding.error?.code === 'invalid_state' ? (
        <Banner kind="danger" message={t('account.cards.tooMany')} />
      ) : (
        <ErrorBanner error={adding.error} />
      )}
      <Button
        label={t('account.cards.add')}
        icon={Plus}
        onPress={add}
        isLoading={adding.isPending}
        disabledReason={offlineReason}
      />
    </>
  );
  const empty = (
    <EmptyState
      icon={CreditCard}
      title={t('account.cards.emptyTitle')}
      message={t(isFree ? 'account.cards.freeMessage' : 'account.cards.emptyMessage')}
    />
  );

  return (
    <Screen title={t('account.cards.title')} footer={isFree ? undefined : footer}>
      {outcome ? <Banner kind="success" message={outcome} /> : null}
      <QueryState query={cards} empty={empty}>
        {(list) => (
          <View role="list" className="gap-3">
            {list.map((card) => (
              <SavedCard
                key={card.id}
                card={card}
                onChanged={setOutcome}
                onDelete={() => setUnwanted(card)}
              />
            ))}
          </View>
        )}
      </QueryState>
      {isFree ? null : (
        <Text variant="small" tone="muted" className="text-center">
          {t('account.cards.note')}
        </Text>
      )}
      <ConfirmSheet
        isOpen={unwanted !== null}
        title={t('account.cards.deleteTitle')}
        message={t('account.cards.deleteMessage', { card: unwantedName })}
        confirmLabel={t('account.cards.delete')}
        keepLabel={t('account.cards.keep')}
        onConfirm={confirmDelete}
        onClose={closeSheet}
        isPending={deletion.isPending}
        error={deletion.error}
        disabledReason={offlineReason}
      />
    </Screen>
  );
}
