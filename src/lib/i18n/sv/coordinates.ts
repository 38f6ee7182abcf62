import type { Translation } from '../translation';

export const coordinates: Translation<'coordinates'> = {};
