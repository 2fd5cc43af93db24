import Papa from 'papaparse';

/** Parses a report CSV into its sections by title, each a list of rows keyed by column heading. */
export function parseReportCsv(text, delimiter = ',') {
  const { data: rows, errors } = Papa.parse(text, { delimiter, skipEmptyLines: true });
  if (errors.length > 0) throw new Error(`Invalid CSV: ${JSON.stringify(errors)}`);

  const titleIndexes = rows.flatMap((row, index) => (row.length === 1 ? [index] : []));
  const sections = titleIndexes.map((start, index) => {
    const [[title], headings, ...dataRows] = rows.slice(start, titleIndexes[index + 1]);
    const toRecord = (row) =>
      Object.fromEntries(row.map((cell, column) => [headings[column], cell]));
    return [title, dataRows.map(toRecord)];
  });
  return Object.fromEntries(sections);
}
