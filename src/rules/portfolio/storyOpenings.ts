import type { Day, LocalTime } from '@/types/primitives';

import { freeStretchesOn, type Schedule, weekOpenings } from '../booking/availability';
import type { Span } from '../slots';

/** As many as seven days leave room for on one picture. */
const MAX_SPANS_A_DAY = 4;

export interface StoryDay {
  day: Day;
  spans: Span[];
}

/** A week's free slots, joined into stretches. A day with too many keeps its longest. */
export const storyOpenings = (salon: Schedule, dayOfWeek: Day, now: LocalTime): StoryDay[] =>
  weekOpenings(salon, dayOfWeek, { now }).map(({ day, starts }) => ({
    day,
    spans: freeStretchesOn(salon, day)
      .flatMap((stretch) => {
        const start = starts.find((slot) => slot >= stretch.start && slot < stretch.end);
        return start === undefined ? [] : { start, end: stretch.end };
      })
      .sort((a, b) => b.end - b.start - (a.end - a.start))
      .slice(0, MAX_SPANS_A_DAY)
      .sort((a, b) => a.start - b.start),
  }));
