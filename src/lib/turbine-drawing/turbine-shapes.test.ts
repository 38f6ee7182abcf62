import { cutShape } from './cut-shape';
import {
  createBladesShape,
  createSilhouetteShape,
  createTowerShape,
  getRotorPeriodMs,
  getRotorPhaseDeg,
} from './turbine-shapes';

const REFERENCE_TURBINE = { hubHeightM: 110, rotorDiameterM: 130 };
const listHeightsM = (shape) => shape.body.flat().map(({ heightM }) => heightM);

test('the reference tower is 6 m wide at the base and 3 m at the top', () => {
  expect(createTowerShape(REFERENCE_TURBINE).body[0].map(({ rightM }) => rightM)).toEqual([
    -3, -1.5, 1.5, 3,
  ]);
});

test.each([createBladesShape, createSilhouetteShape])(
  '%p reaches the tip height',
  (createShape) => {
    expect(
      Math.max(...listHeightsM(createShape({ hubHeightM: 160, rotorDiameterM: 170 }, 0))),
    ).toBeCloseTo(245);
  },
);

test('a positive rotor angle turns the first blade clockwise', () => {
  const [firstBlade] = createBladesShape(REFERENCE_TURBINE, 90).body;
  expect(Math.max(...firstBlade.map(({ rightM }) => rightM))).toBeCloseTo(65);
});

test('the reference rotor turns at 11.6 rpm and a larger one slower', () => {
  expect(60_000 / getRotorPeriodMs(130)).toBeCloseTo(11.6);
  expect(getRotorPeriodMs(170)).toBeGreaterThan(getRotorPeriodMs(130));
});

test('consecutive turbines have different phases', () => {
  expect(new Set(['a-1', 'a-2', 'a-3', 'a-4'].map(getRotorPhaseDeg)).size).toBe(4);
});

test('a cut divides a shape at the given height', () => {
  const tower = createTowerShape(REFERENCE_TURBINE);
  expect(Math.min(...listHeightsM(cutShape(tower, 40, 'above')))).toBeCloseTo(40);
  expect(Math.max(...listHeightsM(cutShape(tower, 40, 'below')))).toBeCloseTo(40);
});
