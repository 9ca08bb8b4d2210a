// Under one frame at 60 Hz.
const TIME_SLICE_MS = 12;

export function splitIntoBatches(items, batchSize) {
  return Array.from(
    { length: Math.ceil(items.length / batchSize) },
    (_, index) => items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Awaits `processBatch` for each batch, and lets touches and renders run after each time slice. */
export async function processBatches(batches, processBatch) {
  let sliceStartTime = Date.now();
  for (const batch of batches) {
    await processBatch(batch);
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
  }
}
