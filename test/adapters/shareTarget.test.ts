import { shareAsync } from 'expo-sharing';

import { createBackupServices } from '../../adapters/backup';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe.each(['drive', 'file'])('the %s target', (name) => {
  const target = createBackupServices().targets[name];

  test('opens the share sheet with the zip', async () => {
    await target.save('cache/backup.zip');
    expect(shareAsync).toHaveBeenLastCalledWith(
      'file:///mock/cache/backup.zip',
      expect.objectContaining({ mimeType: 'application/zip' }),
    );
  });

  test('reports an unknown outcome, because a cancelled sheet resolves too', async () => {
    expect(await target.save('cache/backup.zip')).toBe('unknown');
  });

  test('rejects if the share sheet cannot open', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));
    await expect(target.save('cache/backup.zip')).rejects.toThrow('Failed to share');
  });
});
