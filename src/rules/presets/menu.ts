import type { ServiceLine, ServicePreset } from '@/types/preset';
import type { Table } from '@/types/salon';
import { memoizeByReference } from '@/utils/memoize';

import { allRows } from '../salon/queries';

export const orderedPresets = memoizeByReference((presets: Table<ServicePreset>) =>
  [...allRows(presets)].sort((a, b) => a.sortOrder - b.sortOrder),
);

export const activePresets = memoizeByReference((presets: Table<ServicePreset>) =>
  orderedPresets(presets).filter((preset) => preset.active),
);

export const lineOf = ({ id, name, category, durationMin, price }: ServicePreset): ServiceLine => ({
  presetId: id,
  name,
  category,
  durationMin,
  price,
});
