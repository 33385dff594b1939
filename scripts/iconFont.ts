import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import subsetFont from 'subset-font';

const SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';
/** Its path becomes part of the font's address, so it must not be a hidden folder. */
const FOLDER = 'frontend/dist/icons';

const readFromSet = (file: string): Buffer => readFileSync(createRequire(import.meta.url).resolve(`${SET}/${file}`));

/**
 * Writes the icon font and its table of names, with only the icons that `sources` spell out in quotes, and returns
 * their folder. A word that merely matches an icon's name costs a few bytes.
 */
export async function cutIconFont(sources: string[]): Promise<string> {
  const quoted = new Set(sources.flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"`])[\w-]+(?=['"`])/g)));
  const all = JSON.parse(readFromSet('glyphmaps/MaterialIcons.json').toString()) as Record<string, number>;
  const used = Object.entries(all).filter(([name]) => quoted.has(name));
  const characters = String.fromCodePoint(...used.map(([, code]) => code));

  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(`${FOLDER}/MaterialIcons.json`, JSON.stringify(Object.fromEntries(used)));
  writeFileSync(`${FOLDER}/MaterialIcons.ttf`, await subsetFont(readFromSet('Fonts/MaterialIcons.ttf'), characters));
  return resolve(FOLDER);
}
