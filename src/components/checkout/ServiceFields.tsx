import { useController } from 'react-hook-form';

import type { SaleForm } from '@/hooks/checkout/useSaleForm';
import { useFormats } from '@/hooks/useFormats';
import { useSetting } from '@/hooks/useSalon';
import { priceAfterChange } from '@/rules/ledger/bill';
import type { Booking } from '@/types/booking';
import type { ServiceLine } from '@/types/preset';
import { parseMoney } from '@/utils/money';

import { ServiceTiles } from '../booking/ServiceTiles';

export function ServiceFields({ sale, booking }: { sale: SaleForm; booking?: Booking }) {
  const { editableMoney } = useFormats();
  const currency = useSetting('currency');
  const { control, getValues, setValue } = sale.form;
  const { field } = useController({ control, name: 'services' });

  function selectServices(services: ServiceLine[]) {
    const before = { services: field.value, price: parseMoney(getValues('price'), currency) };
    const price = priceAfterChange(before, services, booking);
    field.onChange(services);
    setValue('price', editableMoney(price), { shouldDirty: true, shouldValidate: true });
  }

  return <ServiceTiles value={field.value} booked={booking?.services} onChange={selectServices} />;
}
