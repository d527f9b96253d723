// Writes the server's OpenAPI document, and the app's types and field limits that derive from it.
// With --check it writes nothing, and fails when a committed file differs.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import openapiTypescript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { BACKEND_DIRECTORY, PYTHON_PATH, ROOT_DIRECTORY } from './paths.mjs';

const formatJson = (value) => `${JSON.stringify(value, null, 2)}\n`;

async function generateFiles() {
  const source = execFileSync(PYTHON_PATH, ['-m', 'bassinote.openapi'], {
    cwd: BACKEND_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  const document = JSON.parse(source);
  const types = await openapiTypescript(source, { defaultNonNullable: false });
  return [
    ['backend/openapi.json', formatJson(document)],
    ['mobile/src/api/schema.d.ts', COMMENT_HEADER + astToString(types)],
    ['mobile/src/api/limits.json', formatJson(document['x-limits'])],
  ];
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

for (const [relativePath, content] of await generateFiles()) {
  const filePath = path.join(ROOT_DIRECTORY, relativePath);
  if (!options.check) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, 'utf8') !== content) {
    console.error(`${relativePath} differs from the server's API. Run: npm run api:generate`);
    process.exitCode = 1;
  }
}
