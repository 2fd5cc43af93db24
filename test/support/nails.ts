import { NAILS } from '@/constants/nails';
import { saveNailChart } from '@/rules/nails/chart';
import { savePortfolioItem } from '@/rules/portfolio/items';
import { SWATCHES } from '@/theme/nailColors';

/** Returns a one-colour set. `troubles` maps a nail name, such as `right.index`, to its trouble. */
export const createNailSet = ({
  color = SWATCHES.wine,
  code = 'Lumi 412',
  troubles = {},
} = {}) => ({
  shape: 'almond',
  length: 'long',
  nails: NAILS.map((name) => ({ color, code, trouble: troubles[name] })),
});

/** Adds a completed booking on `day` with a chart, and returns the chart. */
export function addChartedVisit(fixture, client, day, setOptions = {}) {
  const booking = fixture.addBooking(client, `${day}T10:00`, { status: 'completed' });
  return fixture.run(saveNailChart, { ...createNailSet(setOptions), bookingId: booking.id });
}

export const addPortfolioItem = (fixture, fields = {}) =>
  fixture.run(savePortfolioItem, {
    date: '2027-03-01',
    afterUri: 'after.jpg',
    caption: '',
    ...fields,
  });

/** Adds three charted visits. The right index lifted at the first and the last. */
export function addLiftingHistory(fixture, client) {
  const troubles = { 'right.index': 'lifting' };
  addChartedVisit(fixture, client, '2027-01-06', { troubles });
  addChartedVisit(fixture, client, '2027-01-27');
  return addChartedVisit(fixture, client, '2027-02-17', { troubles });
}
