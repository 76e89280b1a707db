import {execFile} from 'node:child_process';
import {rm} from 'node:fs/promises';
import {promisify} from 'node:util';
import {
  createValhallaConfiguration,
  getValhallaToolPath,
} from '../routing/valhalla';

const ERROR_LINE_COUNT = 3;

/** Builds the routing graph. It stores each way's elevations, so the grids are deleted afterwards. */
export async function buildGraph(
  extractPath: string,
  regionDirectory: string,
): Promise<void> {
  const configuration = createValhallaConfiguration(regionDirectory);
  for (const toolName of ['valhalla_build_admins', 'valhalla_build_tiles']) {
    await promisify(execFile)(
      getValhallaToolPath(toolName),
      ['--inline-config', JSON.stringify(configuration), extractPath],
      {maxBuffer: Infinity},
    ).catch(({stderr, signal, code}) => {
      const lastLines = stderr.trim().split('\n').slice(-ERROR_LINE_COUNT);
      throw new Error(
        `${toolName} ended with ${signal ?? code}: ${lastLines.join(' ')}`,
      );
    });
  }
  await rm(configuration.additional_data.elevation, {
    recursive: true,
    force: true,
  });
}
