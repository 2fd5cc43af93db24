import type { TFunction } from 'i18next';

import type { Formats } from '@/i18n/formats';
import { type SummaryGroup, type SummaryLine, summaryOf } from '@/i18n/reportSummary';
import { lastDaySoFar } from '@/rules/report/periods';
import type { Day, DayRange } from '@/types/primitives';
import type { Salon } from '@/types/salon';

import { STATEMENT_STYLES } from './statementStyles';

const escaped = (text: string) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Totals only, so that it is one page however busy the period was. */
export function statementHtml(
  salon: Salon,
  range: DayRange,
  { t, formats, today }: { t: TFunction; formats: Formats; today: Day },
): string {
  const { language, salonName, currency } = salon.settings;
  const { money, date, dayRange } = formats;
  const lastDay = date(lastDaySoFar(range, today));
  const { result, ...groups } = summaryOf(salon, range, { t, lastDay });
  const title = escaped(t('reports.export.statement'));
  const dates = escaped(range.from === range.to ? date(range.from) : dayRange(range));

  const figure = ({ label, amount }: SummaryLine) =>
    `<p>${escaped(label)} <b>${escaped(money(amount))}</b></p>`;
  const row = ({ label, amount }: SummaryLine) =>
    `<tr><th scope="row">${escaped(label)}</th><td>${escaped(money(amount))}</td></tr>`;
  const table = (group: SummaryGroup) => `<table>
    <caption>${escaped(group.title)}</caption>
    <tbody>${group.lines.map(row).join('')}</tbody>
    <tfoot>${group.total ? row(group.total) : ''}</tfoot>
  </table>`;

  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} ${dates}</title>
  <style>${STATEMENT_STYLES}</style>
</head>
<body>
  <header>
    <div><p class="salon">${escaped(salonName)}</p><h1>${title}</h1></div>
    <aside><b>${dates}</b><p>${escaped(t('reports.columns.currency'))}: ${currency}</p></aside>
  </header>
  <section class="figures">${result.lines.map(figure).join('')}</section>
  <main>${Object.values(groups).map(table).join('')}</main>
  <footer>
    <p>${escaped(t('reports.export.basis'))}</p>
    <p>${escaped(t('reports.export.made', { date: date(today) }))}</p>
  </footer>
</body>
</html>`;
}
