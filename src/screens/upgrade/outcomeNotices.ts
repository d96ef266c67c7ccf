import type { BannerProps } from '@/components/base/Banner';
import type { BillingOutcome } from '@/store/entitlementStore';

export type Notice = Pick<BannerProps, 'tone' | 'icon' | 'message'> & { title: string };

export const OUTCOME_NOTICES: Record<BillingOutcome, Notice> = {
  purchased: {
    tone: 'synergy',
    icon: 'checkmark-circle',
    title: 'Pro is unlocked',
    message: 'Thank you for supporting Dewlayer.',
  },
  restored: {
    tone: 'synergy',
    icon: 'checkmark-circle',
    title: 'Purchase restored',
    message: 'Pro is unlocked on this phone.',
  },
  nothingToRestore: {
    tone: 'accent',
    icon: 'information-circle',
    title: 'No purchase found',
    message: 'Sign in to the store account that bought Pro, then try again.',
  },
  pending: {
    tone: 'safe',
    icon: 'time',
    title: 'Payment pending',
    message: 'Pro unlocks by itself once the store confirms it.',
  },
  cancelled: {
    tone: 'accent',
    icon: 'information-circle',
    title: 'Cancelled',
    message: 'You haven’t been charged.',
  },
  declined: {
    tone: 'avoid',
    icon: 'alert-circle',
    title: 'The store declined the purchase',
    message: 'Check your payment method and any purchase restrictions.',
  },
  unreachable: {
    tone: 'avoid',
    icon: 'alert-circle',
    title: "Couldn't reach the store. Try again",
  },
};
