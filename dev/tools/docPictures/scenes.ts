/** A route, then the accessible names of the controls to tap in order. */
export type Scene = [route: string, ...taps: (string | RegExp)[]];

const NEXT_CLIENT = /^12:00.*\$/;
const NAIL_CHART = /Almond|Oval|Square|Round|Coffin/;
const LATEST_PHOTO = /Mar 10/;

/** Each entry becomes docs/pictures/NAME.jpg, with its scenes side by side. */
export const PICTURES: Record<string, Scene[]> = {
  overview: [['/'], ['/calendar'], ['/', 'Check out'], ['/reports']],
  setup: [['/welcome'], ['/welcome', 'Continue'], ['/settings'], ['/presets']],
  bookings: [
    ['/calendar', 'Next day'],
    ['/calendar', 'Week'],
    ['/booking/new', /Due$/],
    ['/', NEXT_CLIENT],
  ],
  checkout: [['/', 'Check out'], ['/', /Completed/], ['/sale'], ['/coupons']],
  clients: [['/clients'], ['/clients', /VIP$/, /Last visit/], ['/client/new'], ['/import']],
  'follow-ups': [
    ['/follow-ups'],
    ['/follow-ups', /^Message [A-Z]/],
    ['/calendar', /^Fill this gap/],
    ['/reminder'],
  ],
  reports: [['/reports', 'Previous period'], ['/reports', /^Income/], ['/expenses'], ['/supplies']],
  portfolio: [
    ['/portfolio'],
    ['/portfolio', LATEST_PHOTO],
    ['/portfolio', LATEST_PHOTO, 'Make a post'],
    ['/poster/openings'],
  ],
  'nail-chart': [
    ['/', /Completed/, NAIL_CHART],
    ['/', /Completed/, NAIL_CHART, 'Shape'],
    ['/', /Completed/, NAIL_CHART, 'Condition'],
  ],
  backup: [['/backup'], ['/backup', /Kakao$/], ['/restore']],
};
