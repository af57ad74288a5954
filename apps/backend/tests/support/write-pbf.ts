import type { Position } from "@ondeixo/rules";
import { deflateSync } from "node:zlib";
import Pbf from "pbf";

export type MadeUpWay = { line: Position[]; tags: Record<string, string> };

// Real ids no longer fit in 32 bits.
const FIRST_NODE_ID = 20_000_000_001;

function message(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

function fileBlock(type: string, data: Uint8Array): Buffer {
  const blob = message((pbf) => pbf.writeBytesField(3, deflateSync(data)));
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

/** An OpenStreetMap PBF file. Ways share a node wherever they share a position. */
export function writePbf(ways: MadeUpWay[]): Buffer {
  const strings = [...new Set(["", ...ways.flatMap(({ tags }) => Object.entries(tags).flat())])];
  const keyOf = ({ lat, lon }: Position) => `${Math.round(lat * 1e7)} ${Math.round(lon * 1e7)}`;
  const keys = new Set(ways.flatMap(({ line }) => line.map(keyOf)));
  const ids = new Map([...keys].map((key, index) => [key, FIRST_NODE_ID + index]));

  const node = (id: number, [lat = 0, lon = 0]: number[]) =>
    message((pbf) => {
      pbf.writeSVarintField(1, id);
      pbf.writeSVarintField(8, lat);
      pbf.writeSVarintField(9, lon);
    });
  const way = (id: number, { line, tags }: MadeUpWay) =>
    message((pbf) => {
      const refs = line.map((position) => ids.get(keyOf(position)) ?? 0);
      pbf.writeVarintField(1, id);
      pbf.writePackedVarint(
        2,
        Object.keys(tags).map((text) => strings.indexOf(text)),
      );
      pbf.writePackedVarint(
        3,
        Object.values(tags).map((text) => strings.indexOf(text)),
      );
      pbf.writePackedSVarint(
        8,
        refs.map((ref, index) => ref - (refs[index - 1] ?? 0)),
      );
    });

  const data = message((block) => {
    block.writeBytesField(
      1,
      message((table) => strings.forEach((text) => table.writeStringField(1, text))),
    );
    block.writeBytesField(
      2,
      message((group) =>
        ids.forEach((id, key) => group.writeBytesField(1, node(id, key.split(" ").map(Number)))),
      ),
    );
    block.writeBytesField(
      2,
      message((group) =>
        ways.forEach((each, index) => group.writeBytesField(3, way(index + 1, each))),
      ),
    );
  });
  const header = message((pbf) => pbf.writeStringField(4, "OsmSchema-V0.6"));
  return Buffer.concat([fileBlock("OSMHeader", header), fileBlock("OSMData", data)]);
}
