import { resolve } from 'node:path';

const REPOSITORY = resolve(import.meta.dirname, '../..');

export const REPOSITORY_LIBRARY = resolve(REPOSITORY, 'content');
export const APP_ASSETS = resolve(REPOSITORY, 'app/assets');
export const PREVIEWS = resolve(REPOSITORY, '.local/previews');
export const BUILD_CACHE = resolve(REPOSITORY, '.local/builds');

/** The code that decides what a build holds. */
export const CODE_FOLDERS = [resolve(REPOSITORY, 'core/src'), resolve(REPOSITORY, 'studio/src')];
