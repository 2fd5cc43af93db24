import type { Client } from '@/types/client';

// UNBUILT(importer)
export function ContactPickButton(_props: {
  onPicked: (details: Pick<Client, 'name' | 'reading' | 'phone' | 'birthday'>) => void;
}) {
  return null;
}
