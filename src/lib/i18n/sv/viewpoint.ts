import type { Translation } from '../translation';

export const viewpoint: Translation<'viewpoint'> = {};
