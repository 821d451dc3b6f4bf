import path from 'node:path';
import { parseArgs } from 'node:util';

import { assertTilesExist, buildMap, ensureTileIndex } from './buildMap';
import { DEFAULT_OVERPASS_URL, downloadJapanElements, readSavedElements } from './sources';

const INDEX_PATH = path.resolve(__dirname, '../../mobile/assets/mapTiles/index.json');

async function runCommand(): Promise<void> {
  const { values: options } = parseArgs({
    options: { 'if-missing': { type: 'boolean' }, 'store-check': { type: 'boolean' } },
  });
  if (options['if-missing']) return ensureTileIndex(INDEX_PATH);
  if (options['store-check']) {
    const isStoreBuild = (process.env.EAS_BUILD_PROFILE ?? 'production') === 'production';
    return isStoreBuild ? assertTilesExist(INDEX_PATH) : undefined;
  }

  const sourceDirectory = process.env.MAP_SOURCE_DIRECTORY;
  const elements = sourceDirectory
    ? await readSavedElements(sourceDirectory)
    : await downloadJapanElements(process.env.OVERPASS_URL || DEFAULT_OVERPASS_URL);
  console.log(JSON.stringify(await buildMap(INDEX_PATH, elements)));
}

runCommand().catch((error: Error) => {
  console.error(`build:map failed: ${error.message}`);
  process.exitCode = 1;
});
