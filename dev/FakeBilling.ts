import type { Ownership } from '@/domain/entitlement/ownership';
import type { BillingService, CheckoutResult } from '@/services/billing/BillingService';

import { waitForDuration } from '../test/waitForDuration';

type PaymentOutcome = 'paid' | 'pending' | 'cancelled' | 'declined';

/** An in-memory app store with one account. */
export class FakeBilling implements BillingService {
  isOwned = false;
  isPending = false;
  isAcknowledged = false;
  isUnreachable = false;
  /** `false` after a reinstall: only `restore` then finds the purchase. */
  isSynced = true;
  /** The latency of each call that reaches the store. */
  delayMs = 0;
  /** How long the payment sheet stays open. */
  paymentDurationMs = 0;
  paymentOutcome: PaymentOutcome = 'paid';
  paymentSheetCount = 0;
  price = '$9.99';
  private readonly listeners = new Set<() => void>();

  getPrice = async (): Promise<string> => {
    await this.simulateStoreRequest();
    return this.price;
  };

  buyPro = async (): Promise<CheckoutResult> => {
    this.paymentSheetCount += 1;
    await waitForDuration(this.paymentDurationMs);
    switch (this.paymentOutcome) {
      case 'paid':
        this.setOwned(true);
        return this.getOwnership();
      case 'pending':
        this.isPending = true;
        return this.getOwnership();
      case 'cancelled':
      case 'declined':
        return { status: this.paymentOutcome };
    }
  };

  restore = async (): Promise<CheckoutResult> => {
    await this.simulateStoreRequest();
    this.isSynced = true;
    return this.getOwnership();
  };

  getEntitlement = async (): Promise<Ownership> => {
    const ownership = this.getOwnership();
    await this.simulateStoreRequest();
    return ownership;
  };

  acknowledgePurchase = async (): Promise<void> => {
    await this.simulateStoreRequest();
    this.isAcknowledged = true;
  };

  addChangeListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Completes a purchase outside the payment sheet, as an approval or a promo code does. */
  completePurchase(): void {
    this.setOwned(true);
    this.notifyListeners();
  }

  refundPurchase(): void {
    this.setOwned(false);
    this.notifyListeners();
  }

  protected setOwned(isOwned: boolean): void {
    this.isOwned = isOwned;
    this.isPending = false;
    this.isAcknowledged = false;
    this.isSynced = true;
  }

  private getOwnership(): Ownership {
    if (!this.isSynced) return { status: 'unknown' };
    if (!this.isOwned) return { status: this.isPending ? 'pending' : 'notOwned' };
    return { status: 'owned', purchaseToken: 'fake-token', isAcknowledged: this.isAcknowledged };
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }

  private async simulateStoreRequest(): Promise<void> {
    await waitForDuration(this.delayMs);
    if (this.isUnreachable) throw new Error('FakeBilling rejected the call: isUnreachable=true.');
  }
}
