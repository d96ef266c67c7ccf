import { applyOwnership } from './applyOwnership';
import { type Entitlement, FREE_ENTITLEMENT } from './entitlement';
import type { Ownership } from './ownership';

const NOW = new Date('2027-01-10T09:00:00.000Z');
const OWNED: Ownership = { status: 'owned', purchaseToken: 'token', isAcknowledged: true };
const PRO: Entitlement = {
  isPro: true,
  purchaseToken: 'token',
  verifiedAt: '2027-01-01T09:00:00.000Z',
};

describe('applyOwnership', () => {
  it('grants Pro with the token and the verification time', () => {
    expect(applyOwnership(FREE_ENTITLEMENT, OWNED, NOW)).toEqual({
      isPro: true,
      purchaseToken: 'token',
      verifiedAt: NOW.toISOString(),
    });
  });

  it('does not grant Pro for a pending payment', () => {
    expect(applyOwnership(FREE_ENTITLEMENT, { status: 'pending' }, NOW)).toBe(FREE_ENTITLEMENT);
  });

  it('clears Pro and the token after a definite answer', () => {
    expect(applyOwnership(PRO, { status: 'notOwned' }, NOW)).toEqual({
      isPro: false,
      verifiedAt: NOW.toISOString(),
    });
  });

  it.each(['unknown', 'pending'] as const)('keeps Pro when the answer is %s', (status) => {
    expect(applyOwnership(PRO, { status }, NOW)).toBe(PRO);
  });

  it('keeps Pro and records the time when the purchase is first missing', () => {
    expect(applyOwnership(PRO, { status: 'missing' }, NOW)).toEqual({
      ...PRO,
      missingSince: NOW.toISOString(),
    });
  });

  it('keeps Pro while the purchase has been missing for under 24 hours', () => {
    const entitlement = { ...PRO, missingSince: '2027-01-09T09:00:01.000Z' };
    expect(applyOwnership(entitlement, { status: 'missing' }, NOW)).toBe(entitlement);
  });

  it('clears Pro when the purchase is still missing after 24 hours', () => {
    const entitlement = { ...PRO, missingSince: '2027-01-09T09:00:00.000Z' };
    expect(applyOwnership(entitlement, { status: 'missing' }, NOW).isPro).toBe(false);
  });

  it('resets the grace period when the purchase reappears', () => {
    const entitlement = { ...PRO, missingSince: '2027-01-01T09:00:00.000Z' };
    expect(applyOwnership(entitlement, OWNED, NOW).missingSince).toBeUndefined();
  });
});
