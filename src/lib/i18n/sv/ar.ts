import type { Translation } from '../translation';

export const ar: Translation<'ar'> = {};
