import { EMPTY_USER_DATA } from '@/domain/backup/userData';
import { createRepository } from '@/storage/createRepository';

import { FakeBilling } from '../../dev/FakeBilling';
import { FakeNotifications } from '../../dev/FakeNotifications';
import { createProduct } from '../../test/createProduct';
import { FakeStorage } from '../../test/FakeStorage';
import { createEntitlementStore } from './entitlementStore';
import { createProductStore } from './productStore';
import { createRunnerStore } from './runnerStore';
import { createSettingsStore } from './settingsStore';

const MONDAY_EVENING = { date: '2027-01-11', slot: 'pm' } as const;
const PRODUCTS = [
  createProduct({ name: 'Cream', category: 'moisturizer', texture: 'cream' }),
  createProduct({ name: 'Serum' }),
  createProduct({ name: 'Sunday Toner', category: 'toner', weekdays: [0] }),
];

async function createRunner({ isPro = true, storage = new FakeStorage() } = {}) {
  const services = { billing: new FakeBilling(), notifications: new FakeNotifications() };
  services.billing.isOwned = isPro;
  const repository = createRepository(storage);
  await repository.open();
  const entitlement = createEntitlementStore({ repository, services });
  await entitlement.getState().refreshEntitlement();
  const products = createProductStore({ repository, entitlement });
  products.setState({ products: PRODUCTS });
  const settings = createSettingsStore({ repository });
  const runner = createRunnerStore({ repository, services, products, settings, entitlement });
  return { runner, repository, storage, notifications: services.notifications };
}

async function createStartedRunner() {
  const context = await createRunner();
  await context.runner.getState().startRun(MONDAY_EVENING);
  return context;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 21) });
});

it("takes the steps of the date's weekday in layering order", async () => {
  const { runner } = await createStartedRunner();

  expect(runner.getState().run?.steps).toMatchObject([
    { product: { name: 'Serum' }, waitSec: 60 },
    { product: { name: 'Cream' }, waitSec: 0 },
  ]);
});

it('refuses to start without Pro', async () => {
  const { runner } = await createRunner({ isPro: false });

  await expect(runner.getState().startRun(MONDAY_EVENING)).rejects.toThrow('requires the Pro');
  expect(runner.getState().run).toBeNull();
});

it('keeps the step and schedules nothing when the write fails', async () => {
  const { runner, storage, notifications } = await createStartedRunner();
  storage.shouldFailWrites = true;

  await expect(runner.getState().completeStep()).rejects.toThrow();

  expect(runner.getState().run?.status).toBe('running');
  expect(notifications.scheduled).toEqual([]);
});

it('starts the wait when the system rejects the notification', async () => {
  const { runner, notifications } = await createStartedRunner();
  notifications.schedule = () => Promise.reject(new Error('Failed to schedule.'));

  await runner.getState().completeStep();

  expect(runner.getState().run?.status).toBe('waiting');
});

it('skips one step for two concurrent calls', async () => {
  const { runner } = await createStartedRunner();

  await Promise.all([runner.getState().skipStep(), runner.getState().skipStep()]);

  expect(runner.getState().run).toMatchObject({ stepIndex: 1, skippedProductIds: ['Serum'] });
});

it('does not load a stopped run', async () => {
  const { runner, storage } = await createStartedRunner();
  await runner.getState().stopRun();
  const { runner: relaunchedRunner } = await createRunner({ storage });

  await relaunchedRunner.getState().loadRun();

  expect(relaunchedRunner.getState().run).toBeNull();
});

it('loads no run when the read fails', async () => {
  const { runner, storage } = await createStartedRunner();
  storage.shouldFailReads = true;

  await runner.getState().loadRun();

  expect(runner.getState().run).toBeNull();
});

it('cancels the notification when a restored backup has discarded the run', async () => {
  const { runner, repository, notifications } = await createStartedRunner();
  await runner.getState().completeStep();
  await repository.replaceUserData(EMPTY_USER_DATA);

  await runner.getState().loadRun();

  expect(notifications.scheduled).toEqual([]);
});
