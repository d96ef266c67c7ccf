import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';

import { FakeStorage } from '../../test/FakeStorage';
import { launchStores } from '../../test/launchStores';

function incrementGelWait({ waitSecByTexture }: Settings): Partial<Settings> {
  return { waitSecByTexture: { ...waitSecByTexture, gel: waitSecByTexture.gel + 1 } };
}

test('a change survives a relaunch', async () => {
  const storage = new FakeStorage();
  const { settings } = await launchStores(storage);

  await settings.getState().updateSettings(incrementGelWait);

  const relaunched = await launchStores(storage);
  expect(relaunched.settings.getState().settings.waitSecByTexture.gel).toBe(46);
});

test('concurrent changes see each other', async () => {
  const { settings } = await launchStores(new FakeStorage());
  const { updateSettings } = settings.getState();

  await Promise.all([updateSettings(incrementGelWait), updateSettings(incrementGelWait)]);

  expect(settings.getState().settings.waitSecByTexture.gel).toBe(47);
});

test('a failed write leaves the state unchanged', async () => {
  const storage = new FakeStorage();
  const { settings } = await launchStores(storage);
  storage.shouldFailWrites = true;

  await expect(settings.getState().updateSettings(incrementGelWait)).rejects.toThrow();

  expect(settings.getState().settings).toEqual(DEFAULT_SETTINGS);
});
