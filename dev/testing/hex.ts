export function decodeHex(hex: string): Uint8Array {
  return Uint8Array.from((hex.match(/../g) ?? []).map(pair => parseInt(pair, 16)));
}
