import type { PaymentMethod } from '@rideshare/rules';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { type ApiError, toApiError } from '@/lib/api-error';
import {
  deleteCard,
  fetchCardPageUrl,
  fetchCards,
  saveCard,
  setDefaultCard,
} from '@/lib/cards-api';
import { callbackUrl, visitHostedPage } from '@/lib/hosted-page';
import { refreshAfterChange } from '@/lib/query-client';

import { useHasSession } from './use-session';

export const cardsKey = ['cards'] as const;

export function useCards(): UseQueryResult<PaymentMethod[]> {
  return useQuery({ queryKey: cardsKey, queryFn: fetchCards, enabled: useHasSession() });
}

async function saveTypedCard(
  visit: Promise<URLSearchParams | null>,
): Promise<PaymentMethod | null> {
  const token = (await visit)?.get('token');
  return token ? saveCard(token) : null;
}

type AddCard = {
  /** Opens the processor's page, so it belongs in a press. Closing that page is not an error. */
  addCard: (onAdded?: (card: PaymentMethod) => void) => void;
  isPending: boolean;
  error: ApiError | null;
};

export function useAddCard(): AddCard {
  const language = useTranslation().i18n.language === 'es' ? 'es' : 'en';
  const { mutate, isPending, error } = useMutation({
    mutationFn: saveTypedCard,
    ...refreshAfterChange(cardsKey),
  });

  const addCard: AddCard['addCard'] = (onAdded) => {
    if (isPending) return;
    const visit = visitHostedPage(fetchCardPageUrl({ returnUrl: callbackUrl(), language }));
    mutate(visit, { onSuccess: (card) => card && onAdded?.(card) });
  };
  return { addCard, isPending, error: error && toApiError(error) };
}

export function useSetDefaultCard(): UseMutationResult<void, ApiError, string> {
  return useMutation({ mutationFn: setDefaultCard, ...refreshAfterChange(cardsKey) });
}

export function useDeleteCard(): UseMutationResult<void, ApiError, string> {
  return useMutation({ mutationFn: deleteCard, ...refreshAfterChange(cardsKey) });
}
