import type { CloudCopy } from '@/services/cloud';
import { wallClockOf } from '@/utils/days';

import { useFormats } from '../useFormats';
import { useFileSize } from './useFileSize';

export function useCloudCopyText() {
  const { dateTime } = useFormats();
  const fileSize = useFileSize();
  return ({ uploadedAt, size }: CloudCopy) => ({
    date: dateTime(wallClockOf(new Date(uploadedAt))),
    size: fileSize(size),
  });
}
