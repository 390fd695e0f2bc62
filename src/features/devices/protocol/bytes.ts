/** A frame that is truncated or holds a value outside its field's range. */
export class FrameError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'FrameError';
  }
}

/** Reads unsigned little-endian integers in order, and throws `FrameError` past the end. */
export class FrameReader {
  private offset = 0;

  constructor(private readonly frame: Uint8Array) {}

  readBytes(byteCount: number): Uint8Array {
    const end = this.offset + byteCount;
    if (end > this.frame.length) {
      throw new FrameError(`frame has ${this.frame.length} bytes, expected at least ${end}`);
    }
    const bytes = this.frame.subarray(this.offset, end);
    this.offset = end;
    return bytes;
  }

  readUint8(): number {
    return this.readUint(1);
  }

  readUint16(): number {
    return this.readUint(2);
  }

  readUint32(): number {
    return this.readUint(4);
  }

  private readUint(byteCount: number): number {
    return this.readBytes(byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
  }
}

function encodeUint(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => Math.floor(value / 256 ** index) % 256);
}

export function encodeUint16(value: number): number[] {
  return encodeUint(value, 2);
}

export function encodeUint32(value: number): number[] {
  return encodeUint(value, 4);
}

export function isBitSet(flags: number, bitIndex: number): boolean {
  return Math.floor(flags / 2 ** bitIndex) % 2 === 1;
}

export function requireLength(frame: Uint8Array, expectedLength: number): void {
  if (frame.length !== expectedLength) {
    throw new FrameError(`frame has ${frame.length} bytes, expected ${expectedLength}`);
  }
}

export function requireRange(
  fieldName: string,
  value: number,
  minimum: number,
  maximum: number,
): number {
  if (value < minimum || value > maximum) {
    throw new FrameError(`${fieldName} is ${value}, expected ${minimum} to ${maximum}`);
  }
  return value;
}

/** Returns null for a malformed frame, so that one bad notification does not end a connection. */
export function tryParseFrame<T>(
  parseFrame: (frame: Uint8Array) => T,
  frame: Uint8Array,
): T | null {
  try {
    return parseFrame(frame);
  } catch (error) {
    if (error instanceof FrameError) {
      return null;
    }
    throw error;
  }
}
