import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const CACHE_DIRECTORY = path.join(REPOSITORY_ROOT, '.cache');
export const OPENAPI_FILE = path.join(REPOSITORY_ROOT, 'server/api/openapi.yaml');
