import { readFileSync } from 'node:fs';

import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { Platform } from 'react-native';

import { createContacts } from '../../adapters/contacts';

jest.mock('expo-contacts', () => ({
  ...jest.requireActual('../../node_modules/expo-contacts/src/types/Contact.props'),
  requestPermissionsAsync: jest.fn(),
  Contact: { presentPicker: jest.fn(), getAllDetails: jest.fn(), getAll: jest.fn() },
}));

const isIos = Platform.OS === 'ios';
const NATIVE_FIELD_ENUM = isIos
  ? 'ios/next/records/fields/ContactField.swift'
  : 'android/src/main/java/expo/modules/contacts/next/records/fields/ContactField.kt';
const DATE_FORMAT_ERROR = new Error(
  "Invalid date format. Expected '--MM-DD' or 'YYYY-MM-DD', but was '19900314'",
);
const DETAILS = {
  id: '1',
  fullName: '山田 花子',
  givenName: '花子',
  middleName: null,
  familyName: '山田',
  phoneticGivenName: 'ハナコ',
  phoneticFamilyName: 'ヤマダ',
  phones: [{ id: '2', label: 'mobile', number: '090-1234-5678' }],
  ...(isIos
    ? { nickname: 'Hana', birthday: { year: null, month: 2, day: 4 } }
    : {
        extraNames: [{ id: '3', name: 'Hana' }],
        dates: [
          { id: '4', label: 'anniversary', date: { year: 2020, month: 6, day: 1 } },
          { id: '5', label: 'birthday', date: { year: null, month: 2, day: 4 } },
        ],
      }),
};

const contacts = createContacts();
const createNativeContact = () => ({ getDetails: jest.fn().mockResolvedValue(DETAILS) });

async function getRequestedFields() {
  await contacts.readAddressBook();
  return Contact.getAllDetails.mock.calls[0][0];
}

beforeEach(() => {
  jest.clearAllMocks();
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  Contact.presentPicker.mockResolvedValue(createNativeContact());
  Contact.getAllDetails.mockResolvedValue([DETAILS]);
});

describe('pickContact', () => {
  test('maps the platform’s details to a card', async () => {
    expect(await contacts.pickContact()).toEqual({
      status: 'picked',
      card: {
        name: '山田 花子',
        givenName: '花子',
        middleName: '',
        familyName: '山田',
        nickname: 'Hana',
        givenReading: 'ハナコ',
        familyReading: 'ヤマダ',
        birthday: '--02-04',
        notes: '',
        phones: [{ label: 'mobile', number: '090-1234-5678' }],
      },
    });
  });

  test('reports a dismissed picker as cancelled', async () => {
    Contact.presentPicker.mockResolvedValue(null);
    expect(await contacts.pickContact()).toEqual({ status: 'cancelled' });
  });

  test('does not open the picker without the permission', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await contacts.pickContact()).toEqual({ status: 'denied' });
    expect(Contact.presentPicker).not.toHaveBeenCalled();
  });

  describe('when the picked contact cannot be read', () => {
    const error = new Error('Failed to find a contact with id: 1');
    beforeEach(() => {
      Contact.presentPicker.mockResolvedValue({ getDetails: jest.fn().mockRejectedValue(error) });
    });

    test('reports denied under limited access', async () => {
      requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'limited' });
      expect(await contacts.pickContact()).toEqual({ status: 'denied' });
    });

    test('rejects under full access', async () => {
      await expect(contacts.pickContact()).rejects.toBe(error);
    });
  });
});

describe('readAddressBook', () => {
  test('requests only fields that the platform’s native enum has', async () => {
    const source = readFileSync(`node_modules/expo-contacts/${NATIVE_FIELD_ENUM}`, 'utf8');
    const fields = await getRequestedFields();
    expect(fields.filter((field) => !source.includes(`"${field}"`))).toEqual([]);
  });

  test('requests notes only on Android, since iOS needs an entitlement', async () => {
    expect((await getRequestedFields()).includes('note')).toBe(!isIos);
  });

  test('requests a sort order that the platform applies', async () => {
    await contacts.readAddressBook();
    expect(Contact.getAllDetails).toHaveBeenCalledWith(expect.any(Array), {
      sortOrder: isIos ? 'userDefault' : 'givenName',
    });
  });

  test('does not query without the permission', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await contacts.readAddressBook()).toEqual({ access: 'denied', cards: [] });
    expect(Contact.getAllDetails).not.toHaveBeenCalled();
  });

  test('reports limited access', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'limited' });
    expect(await contacts.readAddressBook()).toMatchObject({
      access: 'limited',
      cards: [{ name: '山田 花子' }],
    });
  });

  test('returns no cards for an empty address book', async () => {
    Contact.getAllDetails.mockResolvedValue([]);
    expect(await contacts.readAddressBook()).toEqual({ access: 'full', cards: [] });
  });

  test('maps null fields to empty text', async () => {
    const phones = [{ id: '2', label: null, number: null }];
    Contact.getAllDetails.mockResolvedValue([{ id: '1', fullName: null, birthday: null, phones }]);
    const { cards } = await contacts.readAddressBook();
    expect(cards).toMatchObject([{ name: '', birthday: '', phones: [{ label: '', number: '' }] }]);
  });

  test('a malformed date costs only that contact’s birthday', async () => {
    const getDetails = jest
      .fn()
      .mockRejectedValueOnce(DATE_FORMAT_ERROR)
      .mockResolvedValue({ id: '9', fullName: 'Anna Lee' });
    Contact.getAllDetails.mockRejectedValue(DATE_FORMAT_ERROR);
    Contact.getAll.mockResolvedValue([{ getDetails }, createNativeContact()]);
    expect((await contacts.readAddressBook()).cards).toMatchObject([
      { name: 'Anna Lee', birthday: '' },
      { name: '山田 花子', birthday: '--02-04' },
    ]);
  });

  test('rejects on any other native error', async () => {
    const error = new Error('Failed to query the contacts provider');
    Contact.getAllDetails.mockRejectedValue(error);
    await expect(contacts.readAddressBook()).rejects.toBe(error);
  });
});
