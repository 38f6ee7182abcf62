import type { Translation } from '../translation';

export const overlay: Translation<'overlay'> = {};
