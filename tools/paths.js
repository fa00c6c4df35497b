import path from 'node:path';

export const ROOT = path.dirname(import.meta.dirname);
export const CONTENT_DIR = path.join(ROOT, 'content');
export const CACHE_DIR = path.join(ROOT, '.cache');
export const GENERATED_DIR = path.join(ROOT, 'generated');
export const CONTENT_DATABASE = path.join(GENERATED_DIR, 'content.db');
export const CONTENT_MANIFEST = path.join(GENERATED_DIR, 'content.json');
export const PACKS_DIR = path.join(GENERATED_DIR, 'packs');
export const EXPORT_DIR = path.join(ROOT, 'dist');
export const WEB_EXPORT_DIR = path.join(EXPORT_DIR, 'web');
