/** A bottle of top coat catching the light, in a box of 100. The app's icons are drawn from it. */
export const MARK = [
  { color: 'white', path: 'M45.5 17h9a2 2 0 0 1 2 1.9L58 42H42l1.5-23.1a2 2 0 0 1 2-1.9z' },
  { color: 'goldFill', path: 'M43 44h14v4H43z' },
  {
    color: 'goldFill',
    path: 'M41 50h18c6 0 10 5 10 12 0 6-1 11-3 16-1 2-3 4-6 4H40c-3 0-5-2-6-4-2-5-3-10-3-16 0-7 4-12 10-12z',
  },
  { color: 'white', path: 'M41.5 55c-6 3-6 11-2.5 19c-0.5-7-0.5-13 2.5-19z' },
  { color: 'goldFill', path: 'M73 26q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8z' },
] as const;
