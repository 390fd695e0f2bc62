// Writes the lengths and ranges of the OpenAPI schemas as constants, for the app's forms.
import { readFileSync, writeFileSync } from 'node:fs';
import { parse } from 'yaml';

const CONTRACT_PATH = 'server/api/openapi.yaml';
const OUTPUT_PATH = 'src/services/api/limits.gen.ts';

const LIMIT_NAMES: Partial<Record<string, string>> = {
  minimum: 'minimum',
  maximum: 'maximum',
  minLength: 'minLength',
  maxLength: 'maxLength',
  minItems: 'minItems',
  maxItems: 'maxItems',
  'x-minimum-age': 'minimumAge',
  'x-maximum-age': 'maximumAge',
};

interface Schema {
  properties?: Record<string, Schema>;
}

interface Limits {
  [name: string]: number | Limits;
}

function collectNamedLimits(schemas: Record<string, Schema>): Limits {
  const entries = Object.entries(schemas)
    .map(([name, schema]) => [name, collectLimits(schema)] as const)
    .filter(([, limits]) => Object.keys(limits).length > 0);
  return Object.fromEntries(entries);
}

function collectLimits(schema: Schema): Limits {
  if (schema.properties) {
    return collectNamedLimits(schema.properties);
  }
  const entries = Object.entries(schema)
    .filter(([keyword]) => keyword in LIMIT_NAMES)
    .map(([keyword, value]) => [LIMIT_NAMES[keyword], value]);
  return Object.fromEntries(entries);
}

const contract: { components: { schemas: Record<string, Schema> } } = parse(
  readFileSync(CONTRACT_PATH, 'utf8'),
);
const limits = JSON.stringify(collectNamedLimits(contract.components.schemas), null, 2);

writeFileSync(
  OUTPUT_PATH,
  `// Generated from ${CONTRACT_PATH} by \`npm run generate\`. Do not edit.\n\n` +
    `export const limits = ${limits} as const;\n`,
);
