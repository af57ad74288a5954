import { createReadStream } from "node:fs";
import type { TransformCallback } from "node:stream";
import { pipeline } from "node:stream/promises";
import { OSMTransform } from "osm-pbf-parser-node";
import { fileSize } from "../../files/read-text";
import { UsageError } from "../../program";

export type Tags = Partial<Record<string, string>>;

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: "node"; lat: number; lon: number }
  | { type: "way"; refs: number[] }
  | { type: "relation"; members: { type: string; ref: number }[] }
);

/** The library throws from inside its stream on a bad file, which would end the process. */
class CheckedTransform extends OSMTransform {
  private started = false;

  _transform(chunk: Buffer, encoding: BufferEncoding, done: TransformCallback) {
    // It would also read all of another kind of file before finding out.
    if (!this.started && !chunk.subarray(0, 32).includes("OSMHeader")) return done(new Error());
    this.started = true;
    this.guard(() => super._transform(chunk, encoding, done));
  }

  _flush(done: TransformCallback) {
    this.guard(() => super._flush(done));
  }

  private guard(step: () => void) {
    try {
      step();
    } catch (cause) {
      this.destroy(new Error("Unreadable block", { cause }));
    }
  }
}

export async function streamPbf(
  path: string,
  onElement: (element: OsmElement) => void,
  onProgress: (part: number) => void,
) {
  const size = await fileSize(path);
  const file = createReadStream(path);

  async function take(batches: AsyncIterable<OsmElement[]>) {
    for await (const batch of batches) {
      batch.forEach(onElement);
      onProgress(file.bytesRead / size);
    }
  }
  await pipeline(file, new CheckedTransform(), take).catch((cause) => {
    throw new UsageError(`${path} is not an OpenStreetMap PBF file, or it is cut off.`, { cause });
  });
}
