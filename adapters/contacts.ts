import {
  Contact,
  type ContactDate,
  type ContactDetails,
  ContactField,
  ContactsSortOrder,
  requestPermissionsAsync,
} from 'expo-contacts';
import { Platform } from 'react-native';

import type { Contacts } from '@/services/contacts';
import type { ContactCard } from '@/types/import';

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.GIVEN_NAME,
  ContactField.MIDDLE_NAME,
  ContactField.FAMILY_NAME,
  ContactField.PHONETIC_GIVEN_NAME,
  ContactField.PHONETIC_FAMILY_NAME,
  ContactField.PHONES,
  // Android rejects BIRTHDAY as an unknown enum value. On iOS, NOTE needs an entitlement from Apple.
  ...(Platform.OS === 'ios'
    ? [ContactField.BIRTHDAY, ContactField.NICKNAME]
    : [ContactField.DATES, ContactField.EXTRA_NAMES, ContactField.NOTE]),
];
const FIELDS_WITHOUT_DATES = FIELDS.filter((field) => field !== ContactField.DATES);

// On Android, UserDefault applies no sorting and GivenName sorts by display name.
const SORT_ORDER =
  Platform.OS === 'ios' ? ContactsSortOrder.UserDefault : ContactsSortOrder.GivenName;

/** Android stores dates as free text, and expo-contacts rejects a query over one like `19900314`. */
const isDateFormatError = (error: unknown) => String(error).includes('Invalid date format');

const formatBirthday = ({ month, day }: ContactDate) =>
  `--${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;

function toContactCard(details: Partial<ContactDetails>): ContactCard {
  const birthday =
    details.birthday ?? details.dates?.find(({ label }) => label === 'birthday')?.date;
  return {
    name: details.fullName ?? '',
    givenName: details.givenName ?? '',
    middleName: details.middleName ?? '',
    familyName: details.familyName ?? '',
    nickname: details.nickname ?? details.extraNames?.[0]?.name ?? '',
    givenReading: details.phoneticGivenName ?? '',
    familyReading: details.phoneticFamilyName ?? '',
    birthday: birthday ? formatBirthday(birthday) : '',
    notes: details.note ?? '',
    phones: (details.phones ?? []).map(({ label, number }) => ({
      label: label ?? '',
      number: number ?? '',
    })),
  };
}

async function readDetails(contact: Contact) {
  try {
    return await contact.getDetails(FIELDS);
  } catch (error) {
    if (!isDateFormatError(error)) throw error;
    return contact.getDetails(FIELDS_WITHOUT_DATES);
  }
}

async function readAllDetails() {
  const options = { sortOrder: SORT_ORDER };
  try {
    return await Contact.getAllDetails(FIELDS, options);
  } catch (error) {
    if (!isDateFormatError(error)) throw error;
    // One query per contact, so that a malformed date costs only that contact's birthday.
    return Promise.all((await Contact.getAll(options)).map(readDetails));
  }
}

export const createContacts = (): Contacts => ({
  async pickContact() {
    // The picker returns only an id, and reading its details needs the permission.
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const contact = await Contact.presentPicker();
    if (!contact) return { status: 'cancelled' };
    try {
      return { status: 'picked', card: toContactCard(await readDetails(contact)) };
    } catch (error) {
      // Under limited access the picker also lists contacts that the app may not read.
      if (accessPrivileges === 'limited') return { status: 'denied' };
      throw error;
    }
  },
  async readAddressBook() {
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) return { access: 'denied', cards: [] };
    const cards = (await readAllDetails()).map(toContactCard);
    return { access: accessPrivileges === 'limited' ? 'limited' : 'full', cards };
  },
});
