// Runs React Native's codegen on the TurboModule spec, and checks that the native sources define each generated method.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'artifacts/codegen';

const IMPLEMENTATIONS = [
  {
    platform: 'android',
    generatedFileName: 'NativeStoreBillingSpec.java',
    declarationPattern: /public abstract \w+ (\w+)\(/g,
    sourcePath:
      'android/app/src/main/java/app/jalon/billing/StoreBillingModule.kt',
    definitionPattern: /override fun (\w+)\(/g,
  },
  {
    platform: 'ios',
    generatedFileName: 'JalonSpecs.h',
    declarationPattern: /^- \(void\)(?!emit|setEventEmitter)(\w+)/gm,
    sourcePath: 'ios/Jalon/Billing/RCTStoreBilling.mm',
    definitionPattern: /^- \(void\)(\w+)/gm,
  },
];

function generateSpec(platform, fileName) {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  rmSync(directory, { recursive: true, force: true });
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      ...[
        '--path',
        '.',
        '--targetPlatform',
        platform,
        '--outputPath',
        directory,
      ],
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const generatedPath = readdirSync(directory, { recursive: true }).find(
    entry => path.basename(entry) === fileName,
  );
  if (!generatedPath) {
    throw new Error(`${platform}: codegen did not write ${fileName}`);
  }
  return path.join(directory, generatedPath);
}

function listMethodNames(filePath, pattern) {
  const matches = readFileSync(filePath, 'utf8').matchAll(pattern);
  return [...matches].map(match => match[1]);
}

for (const { platform, sourcePath, ...check } of IMPLEMENTATIONS) {
  const generatedPath = generateSpec(platform, check.generatedFileName);
  const declaredNames = listMethodNames(
    generatedPath,
    check.declarationPattern,
  );
  const definedNames = listMethodNames(sourcePath, check.definitionPattern);
  const missingNames = declaredNames.filter(
    name => !definedNames.includes(name),
  );
  if (declaredNames.length === 0 || missingNames.length > 0) {
    console.error(
      `${sourcePath} lacks [${missingNames}] of the generated methods [${declaredNames}]`,
    );
    process.exitCode = 1;
  } else {
    console.log(
      `${platform}: ${declaredNames.length} generated methods are defined`,
    );
  }
}
