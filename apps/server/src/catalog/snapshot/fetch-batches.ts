import { noop } from 'es-toolkit';

/** Yields the result of `fetchBatch` for each input. The database prepares the next batch while the caller handles one. */
export async function* fetchBatches<Input, Batch>(
  inputs: Input[],
  fetchBatch: (input: Input) => Promise<Batch>,
): AsyncGenerator<Batch> {
  let pendingBatch: Promise<Batch> | undefined;
  for (const input of inputs) {
    const previousBatch = pendingBatch;
    pendingBatch = fetchBatch(input);
    pendingBatch.catch(noop);
    if (previousBatch) yield await previousBatch;
  }
  if (pendingBatch) yield await pendingBatch;
}
