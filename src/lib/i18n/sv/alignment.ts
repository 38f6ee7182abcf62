import type { Translation } from '../translation';

export const alignment: Translation<'alignment'> = {};
