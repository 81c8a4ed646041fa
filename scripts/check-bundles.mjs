// Builds both release bundles, compiles them with hermesc, and checks their modules and size.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'artifacts/bundles';
const MAX_BYTECODE_MEGABYTES = 5.5;
const FORBIDDEN_DIRECTORIES = ['dev', 'e2e'];

const hermescPath = path.join(
  'node_modules/hermes-compiler/hermesc',
  {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

function buildBundle(platform, bundlePath) {
  const options = [
    ['--platform', platform],
    ['--dev', 'false'],
    // Gradle and Xcode leave minification to hermesc too.
    ['--minify', 'false'],
    // Metro's cache key ignores babel.config.js.
    ['--reset-cache'],
    ['--entry-file', 'index.js'],
    ['--bundle-output', bundlePath],
    ['--assets-dest', `${OUTPUT_DIRECTORY}/${platform}-assets`],
    ['--sourcemap-output', `${bundlePath}.map`],
  ];
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle', ...options.flat()],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function findForbiddenModules(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .map(source => path.relative('.', source))
    .filter(source =>
      FORBIDDEN_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
}

// Gradle passes these flags by default. Xcode passes `-output-source-map`, which moves the
// debug information out of the bytecode, because the Release configuration sets SOURCEMAP_FILE.
function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    hermescPath,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {
      stdio: 'inherit',
    },
  );
  return statSync(bytecodePath).size / 1e6;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  buildBundle(platform, bundlePath);

  for (const source of findForbiddenModules(bundlePath)) {
    console.error(`${platform}: the release bundle contains ${source}`);
    process.exitCode = 1;
  }

  const megabytes = compileBytecode(bundlePath);
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode`);
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    console.error(
      `${platform}: the bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB`,
    );
    process.exitCode = 1;
  }
}
