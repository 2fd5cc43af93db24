import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSalonParts } from '@/hooks/useSalon';
import { isNotForPosting, getLatestItems } from '@/rules/portfolio/queries';
import { storyOpenings } from '@/rules/portfolio/storyOpenings';
import type { Day } from '@/types/primitives';
import { addDays, dayOf, rangeAround } from '@/utils/days';

import { Segments } from '../common/Segments';
import { BackdropPicker } from './BackdropPicker';
import { LineField } from './LineField';
import { PosterStudio } from './PosterStudio';
import { STORY_PIXELS } from './posterUnits';
import { StoryArt } from './StoryArt';

const WEEKS = ['this', 'next'] as const;
const BACKDROPS_OFFERED = 20;

/** Opens on next week when `day` lies beyond this one, or when this one has nothing left. */
export function StoryScreen({ day = '' }: { day?: Day }) {
  const { t } = useTranslation();
  const { weekdayDate, timeRange } = useFormats();
  const now = useNow();
  const salon = useSalonParts('settings', 'bookings', 'timeOff', 'portfolio', 'clients');
  const monday = rangeAround(dayOf(now), 'week').from;
  const mondays = { this: monday, next: addDays(monday, 7) };
  const [week, setWeek] = useState<(typeof WEEKS)[number]>(() =>
    day >= mondays.next || storyOpenings(salon, monday, now).length === 0 ? 'next' : 'this',
  );
  const firstDay = mondays[week];
  const days = useMemo(() => storyOpenings(salon, firstDay, now), [salon, firstDay, now]);

  const work = useMemo(
    () => getLatestItems(salon, BACKDROPS_OFFERED).filter(({ afterUri }) => afterUri),
    [salon],
  );
  const [item, setItem] = useState(() => work.find((each) => !isNotForPosting(salon, each)));
  const [line, setLine] = useState<string>(t('posters.story.invitation'));

  const title = t(`posters.story.headlines.${week}`);
  const spoken = days.map(
    (open) =>
      `${weekdayDate(open.day)}: ${open.spans.map(({ start, end }) => timeRange(start, end)).join(', ')}`,
  );

  return (
    <PosterStudio
      title={t('posters.story.title')}
      pixels={STORY_PIXELS}
      fileName={`openings-${firstDay}`}
      item={item}
      photoNames={item?.afterUri ? [item.afterUri] : []}
      art={<StoryArt photoName={item?.afterUri} title={title} days={days} line={line.trim()} />}
      words={[title, ...spoken, line]}
      obstacle={days.length === 0 ? t('posters.story.full') : undefined}
    >
      <Segments
        label={t('posters.story.week')}
        options={WEEKS.map((value) => ({ value, label: t(`posters.story.weeks.${value}`) }))}
        value={week}
        onChange={setWeek}
      />
      <BackdropPicker work={work} value={item} onChange={setItem} />
      <LineField value={line} onChange={setLine} />
    </PosterStudio>
  );
}
