import type { ExpenseCategory } from '@/types/expense';

import type { IconName } from '../common/Icon';

export const EXPENSE_ICONS: Record<ExpenseCategory, IconName> = {
  materials: 'bottle-tonic-outline',
  rent: 'storefront-outline',
  supplies: 'package-variant-closed',
  other: 'shape-outline',
};
