import type { CSSProperties, ReactElement } from 'react';
import { createPortal } from 'react-dom';

import type { ScreenSize } from './screen-sizes';

const CLOCK_SVG = `<text x="2" y="14" font-family="sans-serif" font-size="15" font-weight="bold">9:41</text>`;
const INDICATORS_SVG = `
  <path d="M2 14v-3M6.5 14V8.5M11 14V6M15.5 14V3.5" stroke="black" stroke-width="2.8" stroke-linecap="round"/>
  <path d="M24 7.5a11 11 0 0 1 15 0M27 11a6.5 6.5 0 0 1 9 0M31.5 14h0" fill="none" stroke="black" stroke-width="2.2" stroke-linecap="round"/>
  <rect x="46" y="3.5" width="21" height="11" rx="3.5" fill="none" stroke="black"/>
  <rect x="48" y="5.5" width="15" height="7" rx="2"/><rect x="68.5" y="7" width="1.5" height="4" rx="1"/>`;

// The filter turns a light background black and a dark one white, whatever the screen shows.
const CONTRASTING_STYLE: CSSProperties = {
  position: 'fixed',
  zIndex: 100_000,
  pointerEvents: 'none',
  backdropFilter: 'blur(6px) grayscale(1) brightness(0.72) invert(1) contrast(100)',
};

function getIconStyle(svgContent: string, width: number): CSSProperties {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="18">${svgContent}</svg>`;
  return {
    ...CONTRASTING_STYLE,
    width,
    height: 18,
    maskImage: `url("data:image/svg+xml,${encodeURIComponent(svg)}")`,
  };
}

/** Draws a status bar and a home bar above everything, and reports their safe-area insets. */
export function SystemBars({ screenSize }: { screenSize: ScreenSize }): ReactElement {
  const { topInsetPx, bottomInsetPx, cornerRadiusPx } = screenSize;
  const top = topInsetPx / 2 - 9;
  const sideMargin = cornerRadiusPx * 0.7;
  const homeBarStyle = {
    bottom: bottomInsetPx / 4,
    left: '33%',
    width: '34%',
    height: 5,
    borderRadius: 3,
  };

  return createPortal(
    <div aria-hidden>
      {/* A page cannot set env(safe-area-inset-*), so this overrides the padding that uses it. */}
      <style>{`[style*='safe-area-inset-top'] { padding: ${topInsetPx}px 0 ${bottomInsetPx}px !important }`}</style>
      <div style={{ ...getIconStyle(CLOCK_SVG, 44), top, left: sideMargin * 1.4 }} />
      <div style={{ ...getIconStyle(INDICATORS_SVG, 72), top, right: sideMargin }} />
      <div style={{ ...CONTRASTING_STYLE, ...homeBarStyle }} />
    </div>,
    document.body,
  );
}
