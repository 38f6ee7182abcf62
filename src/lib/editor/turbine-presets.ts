import type { TurbineDimensions } from '~/lib/projects/project';

export interface TurbinePreset extends TurbineDimensions {
  model: string;
}

/** Common onshore models from Vestas, Siemens Gamesa and Nordex, each on one of its towers. */
export const TURBINE_PRESETS: readonly TurbinePreset[] = [
  { model: 'V162', hubHeightM: 169, rotorDiameterM: 162 },
  { model: 'V172', hubHeightM: 164, rotorDiameterM: 172 },
  { model: 'SG 170', hubHeightM: 135, rotorDiameterM: 170 },
  { model: 'N163', hubHeightM: 164, rotorDiameterM: 163 },
  { model: 'N175', hubHeightM: 179, rotorDiameterM: 175 },
];
