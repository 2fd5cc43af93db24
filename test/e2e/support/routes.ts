import { readdirSync } from 'node:fs';

import { stillBooked } from '@/rules/booking/diary';
import { allRows } from '@/rules/salon/queries';

/** Reachable only before onboarding or after a failed load. */
const GUARDED_ROUTES = ['/welcome', '/recovery'];

/** Every route in app/ that an onboarded salon can open, such as `/client/[id]/edit`. */
export const ROUTE_PATTERNS = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`)
  .filter((pattern) => !GUARDED_ROUTES.includes(pattern))
  .sort();

/** Replaces the parameter in `pattern` with the id of a row of the demo `salon`. */
export function resolveRoute(pattern, salon) {
  if (pattern === '/report-entries')
    return `${pattern}?figure=income&from=2027-03-01&to=2027-03-31`;
  const portfolioItem = allRows(salon.portfolio).at(-1);
  const idsBySegment = {
    booking: stillBooked(salon)[0].id,
    client: portfolioItem.clientId,
    expense: allRows(salon.expenses).at(-1).id,
    'nail-chart': portfolioItem.bookingId,
    payment: allRows(salon.payments).findLast((payment) => payment.bookingId).id,
    portfolio: portfolioItem.id,
    poster: portfolioItem.id,
    wallet: allRows(salon.balanceTxs).at(-1).clientId,
  };
  return pattern.replace(/\[\w+\]/, () => {
    const id = idsBySegment[pattern.split('/')[1]];
    if (!id) throw new Error(`idsBySegment has no id for ${pattern}`);
    return id;
  });
}
