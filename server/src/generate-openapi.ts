import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from './http/openapi.js';
import { operations } from './operations.js';

const documentJson = JSON.stringify(createOpenApiDocument(operations), null, 2);
await writeFile(new URL('../openapi.json', import.meta.url), `${documentJson}\n`);
