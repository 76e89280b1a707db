// Builds the release bundles as the native builds do, and checks what is in them.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.resolve('artifacts/bundles');
const DEV_DIRECTORY = path.resolve('dev') + path.sep;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform: string, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
}

function assertNoDevModules(bundlePath: string): void {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const devModules = sources.filter(source =>
    path.resolve(source).startsWith(DEV_DIRECTORY),
  );
  if (devModules.length > 0) {
    throw new Error(
      `${bundlePath} contains dev modules: ${devModules.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
  return bytecodePath;
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  buildBundle(platform, bundlePath);
  assertNoDevModules(bundlePath);
  const sizeMb = statSync(compileBytecode(bundlePath)).size / 2 ** 20;
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB of Hermes bytecode`);
}
