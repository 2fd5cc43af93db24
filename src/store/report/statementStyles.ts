import { palettes } from '@/theme/palette';

const { main, muted, line, earnings, earningsFill, earningsLine, earningsWash } = palettes.light;

// The margins are the body's padding, because iOS ignores those of @page.
export const STATEMENT_STYLES = `
  @page { size: A4; margin: 0 }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { padding: 48px 52px 0; color: ${main}; font: 13px/1.5 system-ui, sans-serif; -webkit-text-size-adjust: none }
  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 24px }
  header aside { flex: none; text-align: right }
  h1 { font-size: 24px; line-height: 1.35 }
  .salon { color: ${earnings}; font-weight: bold; font-size: 15px; overflow-wrap: anywhere }
  .figures { display: flex; gap: 12px; margin: 22px 0 26px }
  .figures p { flex: 1; padding: 12px 14px; border: 1px solid ${earningsLine}; border-top: 3px solid ${earningsFill};
    border-radius: 10px; background: ${earningsWash} }
  .figures b { display: block; color: ${earnings}; font-size: 20px; white-space: nowrap }
  main { display: grid; grid-template-columns: 1fr 1fr; gap: 24px 36px; align-items: start }
  table { width: 100%; border-collapse: collapse }
  caption { padding-bottom: 4px; border-bottom: 2px solid ${earningsFill}; color: ${earnings}; font-weight: bold; text-align: left }
  th, td { padding: 4px 0; border-bottom: 1px solid ${line}; font-weight: inherit; text-align: left }
  td { padding-left: 12px; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums }
  tfoot { font-weight: bold }
  tfoot th, tfoot td { border-bottom: 0 }
  footer { margin-top: 28px; color: ${muted}; font-size: 11px }
  footer p + p { margin-top: 6px }
  :lang(ko) { word-break: keep-all }
`;
