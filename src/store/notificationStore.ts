import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationAccess } from '@/services/notifications/NotificationService';
import type { Services } from '@/services/Services';

export interface NotificationState {
  /** Null until the system has answered. Each refresh stores a new object. */
  access: NotificationAccess | null;
  /** Never rejects: a failed query keeps the previous value. */
  refreshAccess: () => Promise<void>;
  /** Shows the system prompt when it is still available. Never rejects. */
  requestPermission: () => Promise<void>;
}

export type NotificationStore = StoreApi<NotificationState>;

interface Dependencies {
  services: Pick<Services, 'notifications'>;
}

export function createNotificationStore({ services }: Dependencies): NotificationStore {
  return createStore<NotificationState>((set, get) => ({
    access: null,
    refreshAccess: async () => {
      set({ access: await services.notifications.getAccess().catch(() => get().access) });
    },
    requestPermission: async () => {
      // After a failed prompt the permission stays 'requestable', and the screens offer it again.
      await services.notifications.requestPermission().catch(() => undefined);
      await get().refreshAccess();
    },
  }));
}
