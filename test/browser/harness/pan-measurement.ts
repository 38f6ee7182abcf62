import type { AppSession } from './app-session';

export interface PanMeasurement {
  reactCommitsPerSecond: number;
  /** The most views whose style changed between two frames, the camera stand-in's aside. */
  maxAnimatedViewCount: number;
  /** Attribute changes on mounted SVG elements of the overlay. */
  svgUpdateCount: number;
  /** The largest SVG of the overlay, in viewports. */
  maxSvgAreaRatio: number;
}

const PAN_SPEED_DEG_PER_S = 20;

/** Reloads the app at `path` with a React commit counter, and waits for the overlay to settle. */
export async function prepareForPan(app: AppSession, path: string): Promise<void> {
  await app.page.addInitScript(() => {
    const reportCommit = (): boolean => window.dispatchEvent(new Event('react-commit'));
    const hook = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: reportCommit,
    };
    Object.assign(window, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
  });
  await app.restart(path);
  await app.page.getByTestId('live-overlay').waitFor();
  await app.page.waitForTimeout(2000);
}

/** Turns the phone at 20° a second, with a new GPS accuracy each second. Call `prepareForPan` first. */
export function measurePan(app: AppSession, durationS: number): Promise<PanMeasurement> {
  return app.page.evaluate(
    async (pan) => {
      let commitCount = 0;
      let svgUpdateCount = 0;
      const updatedViews = new Set<Node>();
      window.addEventListener('react-commit', () => (commitCount += 1));
      new MutationObserver((records) => {
        for (const { target } of records) {
          const element = target as Element;
          if (element.closest('[data-testid="camera-preview"]')) continue;
          if (!(element instanceof SVGElement)) updatedViews.add(element);
          else if (element.closest('[data-testid="live-overlay"]')) svgUpdateCount += 1;
        }
      }).observe(document.body, { attributes: true, subtree: true });

      const { device } = window.simulator;
      const startHeadingDeg = device.getState().headingDeg;
      const startMs = performance.now();
      let elapsedS = 0;
      let maxAnimatedViewCount = 0;
      let maxSvgArea = 0;
      while (elapsedS < pan.durationS) {
        await new Promise(requestAnimationFrame);
        elapsedS = (performance.now() - startMs) / 1000;
        device.setState({
          headingDeg: startHeadingDeg + pan.speedDegPerS * elapsedS,
          accuracyM: 5 + Math.floor(elapsedS),
        });
        maxAnimatedViewCount = Math.max(maxAnimatedViewCount, updatedViews.size);
        updatedViews.clear();
        for (const svg of document.querySelectorAll<SVGSVGElement>(
          '[data-testid="live-overlay"] svg',
        )) {
          maxSvgArea = Math.max(maxSvgArea, svg.width.baseVal.value * svg.height.baseVal.value);
        }
      }
      return {
        reactCommitsPerSecond: commitCount / elapsedS,
        maxAnimatedViewCount,
        svgUpdateCount,
        maxSvgAreaRatio: maxSvgArea / (window.innerWidth * window.innerHeight),
      };
    },
    { durationS, speedDegPerS: PAN_SPEED_DEG_PER_S },
  );
}
