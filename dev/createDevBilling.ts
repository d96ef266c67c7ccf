import AsyncStorage from '@react-native-async-storage/async-storage';

import { FakeBilling } from './FakeBilling';

const PURCHASE_KEY = 'dev:store-purchase';

class PersistentBilling extends FakeBilling {
  protected override setOwned(isOwned: boolean): void {
    super.setOwned(isOwned);
    void AsyncStorage.setItem(PURCHASE_KEY, String(isOwned));
  }
}

/** Returns a fake store whose purchase survives a reload and a simulated reinstall. */
export async function createDevBilling(): Promise<FakeBilling> {
  const billing = new PersistentBilling();
  billing.isOwned = (await AsyncStorage.getItem(PURCHASE_KEY)) === 'true';
  return billing;
}
