import type { ContactCard } from '@/types/import';

const createCard = (name: string, number: string, birthday?: string): ContactCard => ({
  name,
  birthday,
  phones: [{ label: 'mobile', number }],
});

/** An invented address book. */
export const SAMPLE_CONTACTS: ContactCard[] = [
  createCard('Anna Lee', '+1 201 555 0123', '--03-14'),
  createCard('Dentist', '+1 201 555 0188'),
  createCard('Đặng Thị Hoa', '+84 91 234 5678', '--02-29'),
  createCard('Maria da Conceição Albuquerque', '+55 11 96123-4567', '--04-03'),
  createCard('Mum', '+1 201 555 0199', '--09-21'),
  createCard('สมหญิง ใจดี', '+66 81 234 5678'),
  createCard('김민지', '+82 10-2000-0001', '--12-01'),
  {
    ...createCard('山田 花子', '+81 90-1234-5678'),
    familyReading: 'ヤマダ',
    givenReading: 'ハナコ',
  },
];
