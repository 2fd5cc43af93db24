import { deleteClient } from '@/rules/client/deleteClient';
import { mergeClients } from '@/rules/merge/mergeClients';
import { saveTipSizes } from '@/rules/nails/chart';
import { recurringTroubleOf } from '@/rules/nails/history';
import { allRows, findRow } from '@/rules/salon/queries';

import { createPhone } from '../support/backup';
import { addChartedVisit, addLiftingHistory } from '../support/nails';
import { createSalon } from '../support/salon';

/** Backs up `salon`, restores it on a new device, and returns what that device loads on restart. */
async function restoreOnNewDevice(salon) {
  const [source, target] = [await createPhone(salon), await createPhone()];
  await target.restoreZip(await source.createZip());
  await target.restart();
  return target.getState().salon;
}

let fixture, client;

beforeEach(() => {
  fixture = createSalon();
  client = fixture.addClient();
});

test('charts survive backup and restore', async () => {
  addLiftingHistory(fixture, client);
  const restored = await restoreOnNewDevice(fixture.salon);
  expect(allRows(restored.nailCharts)).toEqual(fixture.rows('nailCharts'));
});

test('tip sizes survive backup and restore', async () => {
  const sizes = ['00', '5', '4', '5.5', '8', '', '5', '4', '5', '8'];
  fixture.run(saveTipSizes, { clientId: client.id, sizes });
  const restored = await restoreOnNewDevice(fixture.salon);
  expect(findRow(restored, 'clients', client.id).tipSizes).toEqual(sizes);
});

test('merging two clients joins their charts into one history', () => {
  const duplicate = fixture.addClient({ name: 'Minji K.' });
  const troubles = { 'right.index': 'lifting' };
  addChartedVisit(fixture, client, '2027-01-27', { troubles });
  addChartedVisit(fixture, duplicate, '2027-02-17', { troubles });
  fixture.run(mergeClients, { keptId: client.id, otherId: duplicate.id });
  expect(recurringTroubleOf(fixture.salon, { clientId: client.id, today: '2027-03-10' })).toEqual([
    { nails: ['right.index'], trouble: 'lifting', times: 2, visits: 2 },
  ]);
});

test('deleting a client erases the charts of that client only', () => {
  addLiftingHistory(fixture, client);
  const otherChart = addChartedVisit(fixture, fixture.addClient({ name: 'Sora' }), '2027-03-01');
  fixture.run(deleteClient, { clientId: client.id, keepsPhotos: true });
  expect(fixture.rows('nailCharts')).toEqual([otherChart]);
});
