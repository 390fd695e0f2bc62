import type { OpenAPIV3 } from 'express-openapi-validator/dist/framework/types';
import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { OPENAPI_FILE } from '../services/paths';

const NULL_SCHEMA = { type: 'string', nullable: true, enum: [null] };

// Ajv refuses `nullable` beside `allOf`, which is how OpenAPI 3.0 makes a reference nullable.
function rewriteNullableReference(_key: unknown, value: unknown): unknown {
  const { allOf, nullable } = (value ?? {}) as OpenAPIV3.CompositionSchemaObject;
  return allOf && nullable ? { anyOf: [{ allOf }, NULL_SCHEMA] } : value;
}

export function loadContract(): OpenAPIV3.DocumentV3 {
  return parse(readFileSync(OPENAPI_FILE, 'utf8'), rewriteNullableReference);
}
