import { openDraft, reviseDraft } from '@/rules/import/draft';
import { importClients } from '@/rules/import/importClients';
import { findUndoableImport } from '@/rules/import/latestImport';
import { runInSlices } from '@/utils/timeSlicing';
import { finish } from '@/utils/work';

import { numberedList, workbook } from '../../support/clientLists';
import { createSalon } from '../../support/salon';

const context = {
  today: '2027-03-10',
  currency: 'USD',
  region: 'US',
  existingClients: createSalon().salon.clients,
};
const openText = (text) => finish(openDraft({ text }, context));
const applyRevision = (draft, revision) => finish(reviseDraft(draft, revision, context));
const getDetails = (draft) => draft.clients.map(({ details }) => details);

test('a single-value role moves to the newly chosen column', () => {
  const draft = openText('Name,Birthday,Real date\nAnna,3/14,12/25');
  const revised = applyRevision(draft, { kind: 'role', columnIndex: 2, role: 'birthday' });
  expect(getDetails(revised)).toMatchObject([{ birthday: '12-25' }]);
});

test('several columns can go to the notes', () => {
  const draft = openText('Name,Notes,Email\nAnna,Chrome,anna@example.com');
  const revised = applyRevision(draft, { kind: 'role', columnIndex: 2, role: 'notes' });
  expect(getDetails(revised)).toMatchObject([{ notes: 'Chrome\nEmail: anna@example.com' }]);
});

test('a chosen date order survives a column change', () => {
  const draft = openText('Name,Birthday,Email\nAnna,03/04,anna@example.com');
  const dayFirst = applyRevision(draft, { kind: 'dateOrder', role: 'birthday', order: 'dayFirst' });
  const revised = applyRevision(dayFirst, { kind: 'role', columnIndex: 2, role: 'notes' });
  expect(getDetails(revised)).toMatchObject([{ birthday: '04-03' }]);
});

test('another sheet of a workbook can be chosen', () => {
  const bytes = workbook({ Current: [['Name'], ['Anna']], Former: [['Name'], ['Bee']] });
  const draft = finish(openDraft({ bytes }, context));
  const revised = applyRevision(draft, { kind: 'sheet', sheet: draft.list.sheets[1] });
  expect(getDetails(revised)).toMatchObject([{ name: 'Bee' }]);
});

test.each([
  ['2027-03-17', { importNumber: 1, day: '2027-03-10', clientCount: 1 }],
  ['2027-03-18', undefined],
])('on %s, findUndoableImport returns %j for an import of 10 March', (today, expected) => {
  const fixture = createSalon();
  fixture.run(importClients, { clients: [{ details: { name: 'Anna' } }] });
  expect(findUndoableImport(fixture.salon, today)).toEqual(expected);
});

describe('runInSlices, on a clock that advances 10 ms per step', () => {
  const startWork = () => openDraft({ text: numberedList(200) }, context);
  beforeEach(() => {
    let time = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (time += 10));
  });
  afterEach(() => jest.restoreAllMocks());

  test('reports progress that never decreases', async () => {
    const fractions = [];
    const { signal } = new AbortController();
    await runInSlices(startWork(), { signal, onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions.length).toBeGreaterThan(2);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  });

  test('resolves undefined when aborted', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    expect(await runInSlices(startWork(), options)).toBeUndefined();
  });
});
