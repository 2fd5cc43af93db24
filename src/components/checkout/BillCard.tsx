import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type SaleForm, useBill } from '@/hooks/checkout/useSaleForm';

import { BillLines } from '../ledger/BillLines';

/** What is being sold and what comes off it, above the controls that change it. */
export function BillCard({ sale, children }: { sale: SaleForm; children: ReactNode }) {
  return (
    <View className="rounded-card border border-line bg-card px-3.5">
      <View className="gap-2 border-b border-line py-3">
        <BillLines {...useBill(sale)} />
      </View>
      {children}
    </View>
  );
}
