export interface Degrees {
  value: number;
  /** Written to three decimals, or to seconds. */
  precise: boolean;
}

const LONGEST_COORDINATE = 48;
const DECIMAL = /^([+-]?(?:\d+(?:\.(\d*))?|\.(\d+))(?:e[+-]?\d+)?)°?$/i;
const SEXAGESIMAL = /^([+-]?)(\d+)°(\d+(?:\.(\d+))?)['′’](?:(\d+(?:\.\d+)?)(?:["″”]|''))?$/;

function parseAngle(text: string): Degrees | undefined {
  const decimal = DECIMAL.exec(text);
  if (decimal) return { value: Number(decimal[1]), precise: (decimal[2] ?? decimal[3] ?? '').length >= 3 };

  const [, sign, degrees, minutes, minuteDecimals, seconds] = SEXAGESIMAL.exec(text) ?? [];
  if (degrees === undefined || Number(minutes) >= 60 || Number(seconds) >= 60) return undefined;
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds ?? 0) / 3600;
  return { value: sign === '-' ? -size : size, precise: (seconds ?? minuteDecimals) !== undefined };
}

/** Reads "49.2666", "49,2666", "123.2551° W" and `49°15'59.9"N`. `compass` is the positive letter, then the negative. */
export function parseDegrees(cell: string, compass: 'NS' | 'EW'): Degrees | undefined {
  const trimmed = cell.trim();
  if (trimmed.length > LONGEST_COORDINATE) return undefined;
  const text = trimmed
    .replace(/[\uff01-\uff5e]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(/^'/, '') // How a spreadsheet keeps "-123.25" from being a formula.
    .replace(/[\u2212\u2013]/, '-')
    .replace(',', '.')
    .replace(/(?<!\d)\s+|\s+(?!\d)/g, '')
    .toUpperCase();

  const letter = [text.at(0), text.at(-1)].find((end) => end !== undefined && compass.includes(end));
  if (letter === undefined) return parseAngle(text);

  const degrees = parseAngle(text.replace(letter, ''));
  if (!degrees || degrees.value < 0) return undefined;
  return letter === compass[0] ? degrees : { ...degrees, value: -degrees.value };
}

/** Splits one cell that holds both: `POINT (lon lat)` as GIS tools write it, or `lat, lon` as map sites do. */
export function splitPosition(cell: string): { lat: string; lon: string } | undefined {
  const text = cell.trim();
  if (text.length > LONGEST_COORDINATE * 3) return undefined;
  const [, wktLon, wktLat] = /^POINT\s*Z?M?\s*\(\s*([^\s)]+)\s+([^\s)]+)[^)]*\)$/i.exec(text) ?? [];
  if (wktLat && wktLon) return { lat: wktLat, lon: wktLon };

  const [lat, lon, ...rest] = text.replace(/^\(|\)$/g, '').split(/;|, /.test(text) ? /;|, / : ',');
  return lat && lon && rest.length === 0 && !/^[a-z]{2}/i.test(lat) ? { lat, lon } : undefined;
}
