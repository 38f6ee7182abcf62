import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import {
  drawEmblem,
  drawLandscape,
  drawMapRotor,
  drawSplash,
  scaleDrawing,
} from './icons/icon-drawings';

const OUTPUT_DIRECTORY = 'assets/images';
/** Keeps the emblem's corners inside the circle of 66 dp that no launcher mask cuts from 108 dp. */
const ADAPTIVE_ICON_SCALE = 0.6;

function writeImage(fileName: string, sizePx: number, markup: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${sizePx}" height="${sizePx}">${markup}</svg>`;
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  writeFileSync(filePath, new Resvg(svg).render().asPng());
  console.log(`Wrote ${filePath}`);
}

writeImage('icon.png', 1024, drawLandscape() + drawEmblem());
writeImage('adaptive-icon-foreground.png', 432, scaleDrawing(drawEmblem(), ADAPTIVE_ICON_SCALE));
writeImage('adaptive-icon-background.png', 432, scaleDrawing(drawLandscape(), ADAPTIVE_ICON_SCALE));
writeImage('splash.png', 768, drawSplash());
writeImage('map-rotor.png', 96, drawMapRotor());
