import { alignment } from './alignment';
import { ar } from './ar';
import { common } from './common';
import { compare } from './compare';
import { coordinates } from './coordinates';
import { editor } from './editor';
import { files } from './files';
import { info } from './info';
import { map } from './map';
import { overlay } from './overlay';
import { projects } from './projects';
import { snapshot } from './snapshot';
import { startup } from './startup';
import { terrain } from './terrain';
import { viewpoint } from './viewpoint';

export const sv = {
  alignment,
  ar,
  common,
  compare,
  coordinates,
  editor,
  files,
  info,
  map,
  overlay,
  projects,
  snapshot,
  startup,
  terrain,
  viewpoint,
};
