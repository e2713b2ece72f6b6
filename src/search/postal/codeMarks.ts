/** Which codes an area has, as hexadecimal digits with a bit for each value of a code's fourth and fifth digit. */

const BITS_PER_MARK = 4;

/** Null for a code that does not start with four digits. */
function slotOf(code: string): number | null {
  const digits = /^\d{3}(\d\d?)/.exec(code);
  return digits && Number(digits[1]);
}

export function markCodes(codes: readonly string[]): string {
  const marks: number[] = [];
  for (const slot of codes.map(slotOf)) {
    if (slot !== null) marks[Math.floor(slot / BITS_PER_MARK)] |= 1 << (slot % BITS_PER_MARK);
  }
  return Array.from(marks, (mark = 0) => mark.toString(16)).join('');
}

export function isUnmarked(marks: string, code: string): boolean {
  const slot = slotOf(code);
  if (slot === null) return false;
  const mark = parseInt(marks[Math.floor(slot / BITS_PER_MARK)] ?? '0', 16);
  return (mark & (1 << (slot % BITS_PER_MARK))) === 0;
}
