const DEFAULT_FREE_BYTES = 38 * 1024 ** 3;

/** The storage behind every fake that writes. It injects a full disk and process kills. */
export function createFakeDisk() {
  let freeBytes = DEFAULT_FREE_BYTES;
  let totalWriteCount = 0;
  let remainingWriteCount = Infinity;
  let reportKill = null;

  return {
    getFreeBytes: () => freeBytes,
    setFreeBytes(byteCount) {
      freeBytes = byteCount;
    },
    setFull(isFull) {
      freeBytes = isFull ? 0 : DEFAULT_FREE_BYTES;
    },

    getWriteCount: () => totalWriteCount,

    /** Lets writeCount writes succeed, and resolves when the next one is attempted. */
    killAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
      return new Promise((resolve) => {
        reportKill = resolve;
      });
    },

    /** Every fake awaits this before it changes stored data. After a kill it never settles. */
    async beginWrite({ needsSpace = true } = {}) {
      totalWriteCount += 1;
      remainingWriteCount -= 1;
      if (remainingWriteCount < 0) {
        reportKill();
        await new Promise(() => {});
      }
      if (needsSpace && freeBytes <= 0) {
        throw new Error('ENOSPC: database or disk is full');
      }
    },

    endProcess() {
      remainingWriteCount = Infinity;
    },
  };
}
