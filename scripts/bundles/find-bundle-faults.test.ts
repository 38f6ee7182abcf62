import { findBundleFaults } from './find-bundle-faults';

function createBundle(overrides) {
  const sourcePaths = ['/src/entry.tsx'];
  return {
    platform: 'ios',
    sizeBytes: 1,
    isHermesBytecode: true,
    hasCompiledStyles: true,
    sourcePaths,
    ...overrides,
  };
}

test.each([
  '/dev/fixture/projects.ts',
  '/test/fakes/map.tsx',
  '/node_modules/maplibre-gl/dist/maplibre-gl.js',
  '/node_modules/sql.js/dist/sql-wasm.js',
])('reports the development module %s', (sourcePath) => {
  const bundle = createBundle({ sourcePaths: ['/src/entry.tsx', sourcePath] });
  expect(findBundleFaults(bundle)).toEqual([expect.stringContaining(sourcePath)]);
});

test('accepts a library directory that is named dev', () => {
  const bundle = createBundle({ sourcePaths: ['/src/entry.tsx', '/node_modules/expo/dev/log.js'] });
  expect(findBundleFaults(bundle)).toEqual([]);
});

test('reports a source map whose paths do not start at the project root', () => {
  const bundle = createBundle({ sourcePaths: ['/home/build/src/entry.tsx'] });
  expect(findBundleFaults(bundle)).toEqual(['The ios bundle has no source /src/entry.tsx']);
});

test('reports plain JavaScript', () => {
  const bundle = createBundle({ isHermesBytecode: false });
  expect(findBundleFaults(bundle)).toEqual(['The ios bundle is not Hermes bytecode']);
});

test('reports a bundle without compiled styles', () => {
  const bundle = createBundle({ hasCompiledStyles: false });
  expect(findBundleFaults(bundle)).toEqual(['The ios bundle has no compiled styles']);
});
