import { STORE_TIMEOUT_MS } from '@/services/billing/BillingService';

import type { FakeBilling } from '../FakeBilling';
import type { DevControlGroup } from './DevControl';

type StoreBehavior = Pick<
  FakeBilling,
  'delayMs' | 'isUnreachable' | 'paymentDurationMs' | 'paymentOutcome'
>;

const NORMAL_BEHAVIOR: StoreBehavior = {
  delayMs: 0,
  isUnreachable: false,
  paymentDurationMs: 0,
  paymentOutcome: 'paid',
};

function createBehaviorControl(
  label: string,
  behavior: Partial<StoreBehavior>,
): DevControlGroup['controls'][number] {
  return {
    label,
    run: ({ services }) => void Object.assign(services.billing, NORMAL_BEHAVIOR, behavior),
  };
}

export const billingControls: DevControlGroup = {
  title: 'Billing',
  controls: [
    {
      label: 'Switch Pro on',
      run: ({ services }) => services.billing.completePurchase(),
    },
    {
      label: 'Switch Pro off',
      run: ({ services }) => services.billing.refundPurchase(),
    },
    createBehaviorControl('Make the store normal', {}),
    createBehaviorControl('Make the store slow', { delayMs: STORE_TIMEOUT_MS + 5_000 }),
    createBehaviorControl('Make the store fail', { isUnreachable: true }),
    createBehaviorControl('Make payments take 20 s', { paymentDurationMs: 20_000 }),
    createBehaviorControl('Cancel payments', { paymentOutcome: 'cancelled' }),
    createBehaviorControl('Decline payments', { paymentOutcome: 'declined' }),
    createBehaviorControl('Leave payments pending', { paymentOutcome: 'pending' }),
    {
      label: 'Simulate a reinstall',
      run: async ({ services, restartApp }) => {
        await services.storage.removeAppKeys();
        await services.notifications.cancelAll();
        services.billing.isSynced = false;
        restartApp();
      },
    },
  ],
};
