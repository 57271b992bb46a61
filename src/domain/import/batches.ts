const BATCH_SIZE = 1000;

/** Receives a fraction from 0 to 1. It is awaited between batches, which lets the UI render. */
export type ReportProgress = (fraction: number) => Promise<void> | void;

/** Maps the progress of one stage to the range from `start` to `end` of the whole. */
export function scaleProgress(reportProgress: ReportProgress, start: number, end: number): ReportProgress {
  return (fraction) => reportProgress(start + fraction * (end - start));
}

/** Null results are omitted. */
export async function mapInBatches<Input, Output>(
  inputs: Input[],
  mapInput: (input: Input, index: number) => Output | null,
  reportProgress: ReportProgress,
): Promise<Output[]> {
  const outputs: Output[] = [];
  for (let offset = 0; offset < inputs.length; offset += BATCH_SIZE) {
    if (offset > 0) await reportProgress(offset / inputs.length);
    inputs.slice(offset, offset + BATCH_SIZE).forEach((input, index) => {
      const output = mapInput(input, offset + index);
      if (output !== null) outputs.push(output);
    });
  }
  return outputs;
}
