import type { PreviewSimulator } from './preview-simulator';

/** Makes `Date` run on from the state's `time`, counted from the moment that it was set. */
export function installFakeClock({ device }: PreviewSimulator): void {
  const RealDate = Date;
  const getOffsetMs = (time: string | null): number =>
    time === null ? 0 : RealDate.parse(time) - RealDate.now();

  let offsetMs = getOffsetMs(device.getState().time);
  device.subscribe(({ time }, previousState) => {
    if (time !== previousState.time) offsetMs = getOffsetMs(time);
  });
  const getNowMs = (): number => RealDate.now() + offsetMs;

  window.Date = new Proxy(RealDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length === 0 ? [getNowMs()] : args, newTarget),
    get: (target, key) => (key === 'now' ? getNowMs : Reflect.get(target, key)),
  });
}
