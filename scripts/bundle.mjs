// Builds both release JavaScript bundles and compiles them as Xcode and Gradle do. Needs neither SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const DEVELOPMENT_SOURCE_PATTERN =
  /^(server\/)?(dev|test|e2e|bench)\/|^(?!node_modules\/).*\.test\.tsx?$/;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(command, args) {
  execFileSync(command, args, {
    cwd: ROOT_DIRECTORY,
    // The output is only checked, never shipped, so a placeholder API_URL is enough.
    env: { API_URL: 'https://nightround.example.com', ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform, bundlePath) {
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
    ...process.argv.slice(2),
  ]);
}

function assertNoDevelopmentSources(sourceMapPath) {
  const developmentSources = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
    .sources.map(source =>
      path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
    )
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development sources: ${developmentSources.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermescPath = path.join(
    ROOT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
}

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(
    ROOT_DIRECTORY,
    'build',
    platform,
    'index.bundle',
  );
  const bytecodePath = `${bundlePath}.hbc`;
  buildBundle(platform, bundlePath);
  assertNoDevelopmentSources(`${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);
  const sizeMb = statSync(bytecodePath).size / 1e6;
  console.log(
    `${path.relative(ROOT_DIRECTORY, bytecodePath)}: ${sizeMb.toFixed(1)} MB`,
  );
}
