import type { Translation } from '../translation';

export const terrain: Translation<'terrain'> = {};
