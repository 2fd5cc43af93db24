import { loadLanguage } from '@/i18n';
import { createFormats } from '@/i18n/formats';
import {
  addDays,
  addMonths,
  daysBetween,
  instantOf,
  isRealDay,
  rangeAround,
  wallClockOf,
  weekdayOf,
} from '@/utils/days';

test('clock changes do not move days', () => {
  expect(addDays('2027-03-27', 2)).toBe('2027-03-29');
  expect(daysBetween('2027-03-01', '2027-04-01')).toBe(31);
  expect(wallClockOf(instantOf('2027-03-28T09:00'))).toBe('2027-03-28T09:00');
  expect(instantOf('2027-03-14T09:00').getHours()).toBe(9);
});

test('weeks start on Monday, and short months keep their last day', () => {
  expect(weekdayOf('2027-01-03')).toBe(6);
  expect(rangeAround('2027-01-03', 'week')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
  expect([-1, -2].map((count) => addMonths('2027-03-31', count))).toEqual([
    '2027-02-28',
    '2027-01-31',
  ]);
  expect(['2027-02-29', '2028-02-29'].map(isRealDay)).toEqual([false, true]);
});

test.each([
  ['en', 'US', 'USD', ['−$1,234.56', 'Jan 1, 2027', '7:30 PM', '1 h 30 min']],
  ['ko', 'KR', 'KRW', ['−₩123,456', '2027년 1월 1일', '19:30', '1시간 30분']],
  ['ja', 'JP', 'JPY', ['−￥123,456', '2027年1月1日', '19:30', '1時間30分']],
  ['vi', 'VN', 'VND', ['−123.456 ₫', '1 thg 1, 2027', '19:30', '1 giờ 30 phút']],
  ['th', 'TH', 'THB', ['−฿1,234.56', '1 ม.ค. 2570', '19:30', '1 ชม. 30 นาที']],
  ['pt', 'BR', 'BRL', ['−R$ 1.234,56', '1 de jan. de 2027', '19:30', '1 h 30 min']],
])(
  '%s-%s writes money, dates and times its own way',
  async (language, region, currency, expected) => {
    const [t, device] = [
      await loadLanguage(language),
      { region, uses24HourClock: region !== 'US' },
    ];
    const { money, date, time, duration } = createFormats({ language, currency, device, t });
    const written = [money(-123_456), date('2027-01-01'), time(19 * 60 + 30), duration(90)];
    expect(written.map((text) => text.replace(/\s/g, ' '))).toEqual(expected);
  },
);
