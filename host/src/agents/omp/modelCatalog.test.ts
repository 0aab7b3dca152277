import { HostError, type Model } from '@porthole/protocol';
import { afterEach, expect, test, vi } from 'vitest';
import { ModelCatalog } from './modelCatalog';

const MODELS: Model[] = [{ value: 'mock/large', label: 'Large', effortLevels: [] }];

function createCatalog() {
  const probe = vi.fn(async () => MODELS);
  return { probe, catalog: new ModelCatalog(probe, () => undefined) };
}

afterEach(() => vi.useRealTimers());

test('serves concurrent and later calls from one probe', async () => {
  const { catalog, probe } = createCatalog();

  await Promise.all([catalog.getStatus(), catalog.listModels()]);
  await catalog.listModels();

  expect(probe).toHaveBeenCalledOnce();
});

test('serves an old list while it is being refreshed', async () => {
  vi.useFakeTimers();
  const { catalog, probe } = createCatalog();
  await catalog.listModels();
  probe.mockReturnValue(new Promise(() => undefined));

  vi.advanceTimersByTime(60 * 60_000);

  expect(await catalog.listModels()).toEqual(MODELS);
  expect(probe).toHaveBeenCalledTimes(2);
});

test('notices a sign-in at the next call', async () => {
  const { catalog, probe } = createCatalog();
  probe.mockRejectedValueOnce(new HostError('agent_signed_out', 'Sign in'));

  const statuses = [await catalog.getStatus(), await catalog.getStatus()];

  expect(statuses).toEqual(['signed_out', 'ready']);
});
