import { getCountries, getCountryCallingCode } from 'libphonenumber-js';

import { clientsWithPhone } from '@/rules/client/samePhone';
import { saveClient } from '@/rules/client/saveClient';
import { nationalDigitsOf } from '@/rules/phone';

import { createSalon } from '../../support/salon';

test.each([
  ['010-1234-5678', '010-1234-5678'],
  ['01012345678', '01012345678'],
  ['(11) 91234-5678', '11 91234-5678'],
  ['０９０ー１２３４ー５６７８', '090-1234-5678'],
  ['๐๘๑ ๒๓๔ ๕๖๗๘', '081 234 5678'],
  ['＋82 10 2000 0000', '+82 10 2000 0000'],
  ['\u202a415.555.0100\u202c', '4155550100'],
  ['1234567', '1234567'],
  ['123456789012345', '123456789012345'],
  ['  ', undefined],
])('%s is saved as %s', (phone, saved) => {
  expect(createSalon().run(saveClient, { name: 'Ana', phone }).phone).toBe(saved);
});

test.each(['123456', '1234567890123456', 'ask her mum'])('%s is refused', (phone) => {
  const { refusal } = createSalon().attempt(saveClient, { name: 'Ana', phone });
  expect(refusal).toEqual({ code: 'invalid', field: 'phone' });
});

test('a mother and daughter may share a number, which is found however it is written', () => {
  const desk = createSalon();
  desk.run(saveClient, { name: 'Mother', phone: '010-2000-0000' });
  desk.run(saveClient, { name: 'Daughter', phone: '+82 10 2000 0000' });
  desk.run(saveClient, { name: 'Stranger', phone: '010-3000-0000' });
  const holders = (phone) =>
    clientsWithPhone(desk.salon.clients, phone)
      .map(({ name }) => name)
      .sort();

  for (const phone of ['01020000000', '+82 (0)10-2000-0000', '２０００-００００']) {
    expect(holders(phone)).toEqual(['Daughter', 'Mother']);
  }
  for (const phone of ['', '0000', '011-2000-0000']) expect(holders(phone)).toEqual([]);
});

test('every country’s calling code is told apart from the number after it', () => {
  const numbers = getCountries().map((country) => `+${getCountryCallingCode(country)}912345678`);
  expect(new Set(numbers.map(nationalDigitsOf))).toEqual(new Set(['912345678']));
});
