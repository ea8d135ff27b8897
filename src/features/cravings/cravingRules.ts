import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';

import type { Craving, Proposal } from '@api/endpoints/cravings';
import { getServerTime } from '@app/store/clockStore';
import type { Coordinates } from '@platform/types';

export const REACH_METERS = 1000;
const MAX_LIFETIME_HOURS = 24;

export type CookOutcome = Proposal['status'] | 'expired' | 'cancelled' | 'unavailable';

export function calculateExpiry(wantedBy: Date, now: number): Date {
  return min([wantedBy, addHours(now, MAX_LIFETIME_HOURS)]);
}

export function getPendingProposals(craving: Craving): Proposal[] {
  return craving.proposals.filter(proposal => proposal.status === 'pending');
}

/** Null for a cook without the grant. */
export function getCravingPin({ lat, lng }: Craving): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** The owner keeps the pin. */
export function removeGrantedPin(craving: Craving): Craving {
  return craving.isOwn ? craving : { ...craving, lat: null, lng: null };
}

/** Repeats the server's expiry rule, so that it also holds offline. */
export function applyExpiry(craving: Craving): Craving {
  if (craving.status !== 'open' || Date.parse(craving.expiresAt) > getServerTime()) {
    return craving;
  }
  return {
    ...removeGrantedPin(craving),
    status: 'expired',
    canPropose: false,
    proposals: craving.proposals.map(proposal =>
      proposal.status === 'pending' ? { ...proposal, status: 'rejected' } : proposal,
    ),
  };
}

/** How the craving stands for the cook who views it. Null while they can make a first proposal. */
export function getCookOutcome({ status, proposals, canPropose }: Craving): CookOutcome | null {
  const proposalStatus = proposals[0]?.status;
  if (proposalStatus && proposalStatus !== 'rejected') {
    return proposalStatus;
  }
  if (status === 'open') {
    return canPropose ? null : 'unavailable';
  }
  return status === 'matched' ? 'rejected' : status;
}
