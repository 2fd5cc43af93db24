import { rankMergeCandidates } from '@/rules/merge/mergeCandidates';

import { createSalon } from '../../support/salon';

function getRankedNames(target, others) {
  const fixture = createSalon();
  const clients = [target, ...others].map((details) => fixture.addClient(details));
  return rankMergeCandidates(clients, clients[0]).map(({ name }) => name);
}

test('unrelated clients keep their order, without the target', () => {
  expect(getRankedNames({ name: 'Zoe' }, [{ name: 'Ana' }, { name: 'Bo' }])).toEqual(['Ana', 'Bo']);
});

test.each([
  ['Zuleika Ortiz', 'zuleika o.'],
  ['Phương Thảo', 'Thao'],
  ['山田 花子', '山田花子'],
])('for %s, the similar name %s comes first', (name, similarName) => {
  expect(getRankedNames({ name }, [{ name: 'Ana' }, { name: similarName }])[0]).toBe(similarName);
});

test('the same phone outranks a shared name', () => {
  const others = [{ name: 'Sora Kim' }, { name: 'MJ', phone: '+82 10 2000 0001' }];
  expect(getRankedNames({ name: 'Minji Kim', phone: '010-2000-0001' }, others)[0]).toBe('MJ');
});
