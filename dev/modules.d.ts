declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}

declare module '*.otf' {
  const assetId: number;
  export default assetId;
}
