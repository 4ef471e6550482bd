import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join, posix } from 'node:path';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { finished, pipeline } from 'node:stream/promises';

import { parse } from 'csv-parse';
import yauzl from 'yauzl';

import { checkSize, MAX_BYTES } from '../limits';
import { type Row, rowReader } from '../row';
import { blaming, ServiceError, someOf } from '../service-error';
import { parseJson } from '../text-file';

/** How much of one of the feed's files has been read, from 0 to 1. */
export type Progress = { file: string; fraction: number };

/** A GTFS feed, in a zip or a folder. A table that it lacks has no rows. */
export type Feed = {
  has: (name: string) => boolean;
  pathOf: (name: string) => string;
  eachRow: (name: string, required: string[], onRow: (row: Row) => void) => Promise<void>;
  rows: (name: string, required: string[]) => Promise<Row[]>;
  json: (name: string) => Promise<unknown>;
  close: () => void;
};

type Member = { size: number; open: () => Readable | Promise<Readable> };
type Container = { members: Map<string, Member>; close: () => void };

const REQUIRED_FILES = ['stop_times.txt', 'trips.txt', 'routes.txt', 'agency.txt'];

const CSV = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  max_record_size: MAX_BYTES.row,
};

async function openFolder(folder: string): Promise<Container> {
  const members = new Map<string, Member>();
  for (const name of await readdir(folder)) {
    if (!/\.(txt|geojson)$/.test(name)) continue;
    const path = join(folder, name);
    members.set(name, { size: (await stat(path)).size, open: () => createReadStream(path) });
  }
  return { members, close: () => {} };
}

/** yauzl streams each entry, and fails one that unzips to more than its stated size. */
async function openZip(path: string): Promise<Container> {
  const zip = await yauzl.openPromise(path, { lazyEntries: true, autoClose: false });
  try {
    const entries = new Map<string, yauzl.Entry>();
    for await (const entry of zip.eachEntry()) entries.set(entry.fileName, entry);
    const folders = [...entries.keys()]
      .filter((name) => posix.basename(name) === 'stop_times.txt')
      .map((name) => posix.dirname(name));
    const folder = folders.includes('.') ? '.' : folders[0];
    if (folder !== '.' && folders.length > 1) {
      throw new ServiceError(path, `holds more than one feed: ${someOf(folders)}`);
    }
    const members = new Map<string, Member>();
    for (const [name, entry] of entries) {
      if (posix.dirname(name) !== folder) continue;
      const open = (): Promise<Readable> => zip.openReadStreamPromise(entry);
      members.set(posix.basename(name), { size: entry.uncompressedSize, open });
    }
    return { members, close: () => zip.close() };
  } catch (error) {
    zip.close();
    throw error;
  }
}

export async function openFeed(
  path: string,
  onProgress?: (progress: Progress) => void,
): Promise<Feed> {
  const { members, close } = await blaming(path, async () =>
    (await stat(path)).isDirectory() ? openFolder(path) : openZip(path),
  );
  const missing = REQUIRED_FILES.find((name) => !members.has(name));
  if (missing) {
    close();
    throw new ServiceError(path, `not a GTFS feed: it has no ${missing}`);
  }
  const pathOf = (name: string): string => join(path, name);

  async function* bytesOf(name: string, limit: number): AsyncGenerator<Buffer> {
    const member = members.get(name);
    if (!member) return;
    checkSize(pathOf(name), member.size, limit);
    let read = 0;
    for await (const chunk of (await member.open()) as AsyncIterable<Buffer>) {
      yield chunk;
      read += chunk.length;
      onProgress?.({ file: name, fraction: read / member.size });
    }
  }

  const eachRow: Feed['eachRow'] = (name, required, onRow) =>
    blaming(pathOf(name), async () => {
      const readRecord = rowReader(pathOf(name), required, onRow);
      const parser = parse(CSV);
      let number = 0;
      // Events, since awaiting each of a million records would double the time.
      parser.on('data', (cells: string[]) => {
        try {
          if (!parser.destroyed) readRecord(cells, (number += 1));
        } catch (error) {
          parser.destroy(error as Error);
        }
      });
      await Promise.all([pipeline(bytesOf(name, MAX_BYTES.feedTable), parser), finished(parser)]);
    });

  return {
    has: (name) => members.has(name),
    pathOf,
    eachRow,
    async rows(name, required) {
      checkSize(pathOf(name), members.get(name)?.size ?? 0, MAX_BYTES.heldFeedTable);
      const rows: Row[] = [];
      await eachRow(name, required, (row) => rows.push(row));
      return rows;
    },
    json: (name) =>
      blaming(pathOf(name), async () =>
        parseJson(pathOf(name), await text(bytesOf(name, MAX_BYTES.geoJson))),
      ),
    close,
  };
}
