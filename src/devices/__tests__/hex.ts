export function parseHex(text: string): Uint8Array {
  return Uint8Array.from(text.split(' '), byte => parseInt(byte, 16));
}
