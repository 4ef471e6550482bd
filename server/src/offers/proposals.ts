import { OFFER_LIFETIME, type Proposal, toIso } from '@rideshare/rules';

import { ApiError } from '../http/api-error';
import type { RequestRow, StoredOffer } from './tables';

function proposalIdAt(request: RequestRow, index: number): string {
  return `${request.id}_${index + 1}`;
}

export function requestIdOf(proposalId: string): string {
  return proposalId.replace(/_\d$/, '');
}

export function offersExpireAt(request: RequestRow): number {
  return request.createdAt + OFFER_LIFETIME;
}

export function offerIn(request: RequestRow, proposalId: string): StoredOffer {
  const offer = request.offers.find((_, index) => proposalIdAt(request, index) === proposalId);
  if (!offer) throw new ApiError({ code: 'not_found' });
  return offer;
}

export function toProposals(request: RequestRow): Proposal[] {
  return request.offers.map(({ journey, reasons }, index) => ({
    ...journey,
    id: proposalIdAt(request, index),
    requestId: request.id,
    reasons,
    expiresAt: toIso(offersExpireAt(request)),
  }));
}
