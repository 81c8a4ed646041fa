// Assembles server/openapi.yaml from server/openapi/*.yaml, then generates the Go and TypeScript types from it.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parse, stringify } from 'yaml';

const PART_DIRECTORY = 'server/openapi';
const BASE_FILE = 'base.yaml';
const OUTPUT_FILE = 'server/openapi.yaml';
const HEADER = `# Assembled from ${PART_DIRECTORY}/*.yaml by \`npm run generate:api\`. Edit those files.\n`;

const SECURITY_BY_ACCESS = {
  public: [],
  optional: [{}, { bearer: [] }],
  user: [{ bearer: [] }],
  recruiter: [{ bearer: [] }],
  editor: [{ bearer: [] }],
};

function readPart(fileName) {
  return parse(readFileSync(`${PART_DIRECTORY}/${fileName}`, 'utf8'));
}

function addUnique(target, key, value, location) {
  if (key in target) {
    throw new Error(`${location}: "${key}" is already defined`);
  }
  target[key] = value;
}

function completeOperation(operation, tag) {
  const security = SECURITY_BY_ACCESS[operation['x-access']];
  if (!security) {
    throw new Error(
      `${operation.operationId}: x-access must be one of ${Object.keys(SECURITY_BY_ACCESS)}`,
    );
  }
  const responses = {
    ...operation.responses,
    default: { $ref: '#/components/responses/Problem' },
  };
  return { ...operation, tags: [tag], security, responses };
}

function mergePart(document, fileName) {
  const part = readPart(fileName);
  const tag = fileName.replace('.yaml', '');
  for (const [path, operations] of Object.entries(part.paths ?? {})) {
    document.paths[path] ??= {};
    for (const [method, operation] of Object.entries(operations)) {
      const completed = completeOperation(operation, tag);
      addUnique(document.paths[path], method, completed, `${fileName} ${path}`);
    }
  }
  for (const [kind, components] of Object.entries(part.components ?? {})) {
    for (const [name, component] of Object.entries(components)) {
      addUnique(document.components[kind], name, component, fileName);
    }
  }
}

const document = readPart(BASE_FILE);
readdirSync(PART_DIRECTORY)
  .filter(fileName => fileName !== BASE_FILE)
  .sort()
  .forEach(fileName => mergePart(document, fileName));
writeFileSync(
  OUTPUT_FILE,
  HEADER + stringify(document, { aliasDuplicateObjects: false, lineWidth: 0 }),
);

execFileSync('go', ['-C', 'server', 'generate', './internal/api'], {
  stdio: 'inherit',
});
execFileSync(
  'npx',
  [
    'openapi-typescript',
    OUTPUT_FILE,
    '--default-non-nullable=false',
    '--output=src/services/generated/schema.ts',
  ],
  { stdio: 'inherit' },
);
