import type { Translation } from '../translation';

export const terrain: Translation<'terrain'> = {
  gaps: 'Terrängdata saknas delvis, så höjder kan skymma mer',
};
