declare module '*.png' {
  /** The number under which Metro registers the asset. */
  const assetId: number;
  export default assetId;
}
