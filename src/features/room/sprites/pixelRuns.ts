/** The symbol of each palette index. Digits are reserved for run lengths. */
const INDEX_SYMBOLS = '.abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ!#$%&()*+,-/:;<=>?@[]^_{|}~';

function getIndexSymbol(index: number): string {
  const symbol = INDEX_SYMBOLS[index];
  if (!symbol) throw new RangeError(`index must be below ${INDEX_SYMBOLS.length}, received ${index}`);
  return symbol;
}

/** Run-length encodes palette indices: `[0, 0, 0, 1, 2, 2]` becomes `3.a2b`. */
export function encodePixelRuns(indices: number[]): string {
  const symbols = indices.map(getIndexSymbol).join('');
  return symbols.replace(/(.)\1+/g, (run, symbol: string) => `${run.length}${symbol}`);
}

export function decodePixelRuns(runs: string): Uint8Array {
  const symbols = runs.replace(/(\d+)(\D)/g, (_run, length: string, symbol: string) =>
    symbol.repeat(Number(length)),
  );
  return Uint8Array.from(symbols.split(''), (symbol) => INDEX_SYMBOLS.indexOf(symbol));
}
