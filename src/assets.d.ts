declare module '*.png' {
  /** Metro's reference to a bundled image. */
  const assetId: number;
  export default assetId;
}
