import { FakeStorage } from './FakeStorage';

/** Adds the fault injection of FakeIosStorage to FakeStorage. One call is one operation. */
export class FakeAndroidStorage extends FakeStorage {
  operationCount = 0;
  shouldFailOperation: (operationIndex: number) => boolean = () => false;

  createRelaunchedStorage(): FakeAndroidStorage {
    const storage = new FakeAndroidStorage();
    this.values.forEach((value, key) => storage.values.set(key, value));
    return storage;
  }

  protected override runWrite(write: () => void): Promise<void> {
    this.shouldFailWrites = this.shouldFailOperation(this.operationCount++);
    return super.runWrite(write);
  }
}
