import type { OpenAPIV3 } from 'express-openapi-validator/dist/framework/types';
import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { OPENAPI_FILE } from '../services/paths';

const NULL_SCHEMA = { type: 'string', nullable: true, enum: [null] };

function adaptToValidator(_key: unknown, value: unknown): unknown {
  const node = (value ?? {}) as Record<string, unknown>;
  // Ajv refuses `nullable` beside `allOf`, which is how OpenAPI 3.0 makes a reference nullable.
  if (node.allOf && node.nullable) {
    return { anyOf: [{ allOf: node.allOf }, NULL_SCHEMA] };
  }
  // The validator otherwise refuses the `+` that axios sends for a space.
  return node.in === 'query' ? { ...node, allowReserved: true } : value;
}

export function loadContract(): OpenAPIV3.DocumentV3 {
  return parse(readFileSync(OPENAPI_FILE, 'utf8'), adaptToValidator);
}
