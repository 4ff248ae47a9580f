const REVERSED_POLYNOMIAL = 0xedb88320;

const REMAINDERS = Uint32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
    remainder = (remainder >>> 1) ^ (remainder & 1 ? REVERSED_POLYNOMIAL : 0);
  }
  return remainder;
});

/** Returns the unsigned CRC-32 of the data that gave `checksum`, followed by `bytes`. */
export function updateCrc32(checksum: number, bytes: Uint8Array): number {
  let register = ~checksum;
  for (const byte of bytes) {
    register = (register >>> 8) ^ (REMAINDERS[(register ^ byte) & 0xff] ?? 0);
  }
  return ~register >>> 0;
}
