// Fails when `npm run generate:api` changes a generated file.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

function readGeneratedFiles() {
  const paths = ['server/internal/api', 'src/services/generated']
    .flatMap(directory =>
      readdirSync(directory).map(name => `${directory}/${name}`),
    )
    .concat('server/openapi.yaml');
  return new Map(paths.map(path => [path, readFileSync(path, 'utf8')]));
}

const previousFiles = readGeneratedFiles();
execFileSync(process.execPath, ['scripts/generate-api.mjs'], {
  stdio: 'inherit',
});

for (const [path, content] of readGeneratedFiles()) {
  if (content !== previousFiles.get(path)) {
    console.error(`${path} was out of date. It is now regenerated: commit it.`);
    process.exitCode = 1;
  }
}
