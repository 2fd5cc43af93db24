import { createAnalytics } from '../../adapters/analytics';

beforeEach(() => {
  globalThis.fetch = jest.fn();
});

test('an event is posted without a session token', async () => {
  await createAnalytics('https://topcoat.test').send({ name: 'backup_done' });
  expect(fetch).toHaveBeenCalledWith('https://topcoat.test/events', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"events":[{"name":"backup_done"}]}',
  });
});

test('a failed request is not retried', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  await expect(
    createAnalytics('https://topcoat.test').send({ name: 'backup_done' }),
  ).rejects.toThrow();
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('a build without a server sends nothing', async () => {
  await createAnalytics('').send({ name: 'backup_done' });
  expect(fetch).not.toHaveBeenCalled();
});
