import { Refusal } from '@campus/domain/contract/errors';
import { isBlank } from '@campus/domain/rules/text';
import Papa from 'papaparse';
import { type Degrees, parseDegrees, splitPosition } from './degrees';
import { badEntry, badFile, type Entry, quote, type Reading, refuseIfTooMany, tidyName } from './entry';
import { findNameColumn, findPositionColumns, NAME_HINT, type NameColumn, type PositionColumns } from './headings';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header is looked for in this much of the file's start. */
const HEAD = { rows: 50, characters: 64 * 1024 };
/** A whole sheet: spreadsheets sometimes save every empty row of one. */
const MOST_ROWS = 1_048_577;
const TOTAL = /^(grand )?totals?:?$/i;
const REMARK = /^(#|```|(grand )?total\b|sum\b|source\b|notes?\b|exported\b|generated\b|\(?\d+ (rows|records)\b)/i;

interface Header {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  name: NameColumn;
  position: PositionColumns;
}

function findHeader(text: string): Header {
  const head = text.slice(0, HEAD.characters);
  let nameless: number | undefined;
  const headers = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(head, { delimiter, newline: '\n', preview: HEAD.rows }).data.flatMap((cells, rowIndex) => {
      const position = cells.length > 1 && !cells[0]?.includes('{') ? findPositionColumns(cells) : undefined;
      if (!position) return [];
      const name = findNameColumn(cells);
      if (!name) nameless ??= rowIndex;
      return name && !Object.values(position).includes(name.index)
        ? [{ delimiter, rowIndex, cells, name, position }]
        : [];
    }),
  );
  // A title such as "Buildings, with coordinates" can pass for a header, so two position columns beat one.
  const header = headers.find(({ position }) => 'lat' in position) ?? headers[0];
  if (header) return header;
  throw badFile(
    nameless === undefined
      ? 'No row of headings was found. The file needs columns for name, latitude and longitude, or must be GeoJSON.'
      : `Row ${nameless + 1}: no column holds the names. Give it a heading such as ${NAME_HINT}.`,
  );
}

function readEntry(cells: string[], label: { where: string; name: string }, header: Header): Entry {
  const { position } = header;
  if (cells.slice(header.cells.length).some((cell) => !isBlank(cell))) {
    throw badEntry(
      label,
      `it has more cells than there are headings. Put quotes around any value that holds "${header.delimiter}".`,
    );
  }
  const texts =
    'both' in position
      ? splitPosition(cells[position.both] ?? '')
      : { lat: cells[position.lat] ?? '', lon: cells[position.lon] ?? '' };
  if (!texts)
    throw badEntry(label, 'its position is not one point, such as "49.2666, -123.2551". Import outlines as GeoJSON.');

  const degrees = (axis: string, cell: string, compass: 'NS' | 'EW'): Degrees => {
    if (isBlank(cell)) throw badEntry(label, `it has no ${axis}. Fill it in, or remove the row.`);
    const parsed = parseDegrees(cell, compass);
    if (!parsed)
      throw badEntry(label, `the ${axis} ${quote(cell.trim())} is not a number of degrees, such as 49.26665.`);
    return parsed;
  };
  const lat = degrees('latitude', texts.lat, 'NS');
  const lon = degrees('longitude', texts.lon, 'EW');
  return { ...label, point: { lat: lat.value, lon: lon.value }, precise: lat.precise || lon.precise };
}

/** A comment, a total or a credit among the rows. A total may hold sums that would pass for a position. */
function isRemark(cells: string[], { position }: Header): boolean {
  const first = cells.find((cell) => !isBlank(cell))?.trim() ?? '';
  return TOTAL.test(first) || (REMARK.test(first) && Object.values(position).every((column) => isBlank(cells[column])));
}

export function readCsv(source: string): Reading {
  const text = source.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const reading: Reading = { entries: [], unnamed: [], notes: [...header.name.notes] };
  let rowIndex = -1;

  // Row by row, so that a file of empty lines or too many places is never held whole.
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    fastMode: false,
    step: ({ data: cells, errors }) => {
      rowIndex += 1;
      if (rowIndex >= MOST_ROWS)
        throw new Refusal(
          'too_large',
          `A file can have at most ${MOST_ROWS.toLocaleString('en')} rows, empty ones included.`,
        );
      if (rowIndex <= header.rowIndex || cells.every(isBlank)) return;
      const where = `Row ${rowIndex + 1}`;
      if (errors.length > 0)
        throw badFile(`${where}: a quotation mark is not closed, or stands inside a quoted value.`);
      const repeatsHeader = header.cells.every((heading, column) => heading === cells[column]);
      if (repeatsHeader) return;

      const name = tidyName(cells[header.name.index] ?? '');
      if (name && !isRemark(cells, header)) reading.entries.push(readEntry(cells, { where, name }, header));
      else reading.unnamed.push(where);
      refuseIfTooMany(reading.entries.length + reading.unnamed.length);
    },
  });
  return reading;
}
