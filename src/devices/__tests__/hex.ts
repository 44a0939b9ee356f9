/** Accepts hexadecimal bytes with or without spaces. */
export function parseHex(text: string): Uint8Array {
  return Uint8Array.from(text.match(/\w\w/g) ?? [], byte => parseInt(byte, 16));
}
