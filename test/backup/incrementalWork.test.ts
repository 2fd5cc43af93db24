import { forEachLine } from '@/store/backup/forEachLine';
import { forEachWithProgress } from '@/store/backup/job';

import { createWork } from '../support/backup';
import { createTestServices } from '../support/services';

afterEach(() => jest.restoreAllMocks());

test('forEachWithProgress lets a pending timer run once its time slice is used', async () => {
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
  const events = [];
  setTimeout(() => events.push('timer'), 0);
  await forEachWithProgress(['a', 'b', 'c'], createWork(), (item) => {
    events.push(item);
    elapsedMs += 10;
  });
  expect(events).toEqual(['a', 'b', 'timer', 'c']);
});

test('forEachLine joins lines and characters that span blocks', async () => {
  const { files } = createTestServices();
  const expected = ['a\n', `${'민💅'.repeat(60_000)}\n`, '\n', 'no line feed'];
  await files.write('cache/lines', expected.join(''));
  const lines = [];
  await forEachLine('cache/lines', createWork(), files, async (bytes) => {
    lines.push(new TextDecoder().decode(bytes));
  });
  expect(lines).toEqual(expected);
});
