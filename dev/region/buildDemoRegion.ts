// Builds the demo region into the directory that the first argument names.
import {existsSync} from 'node:fs';
import {mkdir, mkdtemp, readdir, rename, rm} from 'node:fs/promises';
import path from 'node:path';
import {buildRegion} from '../../server/src/regionImport/buildRegion';
import {writeDemoExtract} from './writeDemoExtract';

async function removeOtherVersions(directory: string): Promise<void> {
  const {dir: parentDirectory, base: version} = path.parse(directory);
  for (const name of await readdir(parentDirectory)) {
    if (!name.startsWith(version)) {
      await rm(path.join(parentDirectory, name), {
        recursive: true,
        force: true,
      });
    }
  }
}

async function buildDemoRegion(directory: string): Promise<void> {
  await mkdir(path.dirname(directory), {recursive: true});
  await removeOtherVersions(directory);
  const temporaryDirectory = await mkdtemp(`${directory}-`);
  try {
    const source = await writeDemoExtract(temporaryDirectory);
    await buildRegion(source, temporaryDirectory, () => {});
    // A parallel test process may have finished the same build first.
    if (!existsSync(directory)) {
      await rename(temporaryDirectory, directory);
    }
  } finally {
    await rm(temporaryDirectory, {recursive: true, force: true});
  }
}

buildDemoRegion(process.argv[2]).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
