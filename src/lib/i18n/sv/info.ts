import type { Translation } from '../translation';

export const info: Translation<'info'> = {};
