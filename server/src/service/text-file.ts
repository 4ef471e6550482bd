import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';

import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { checkSize } from './limits';
import { blaming, ServiceError } from './service-error';

/** Reads what editors and spreadsheets write: UTF-8, UTF-16 with its mark, or Windows-1252. */
export function readText(file: string, maxBytes: number): Promise<string> {
  return blaming(file, async () => {
    checkSize(file, (await stat(file)).size, maxBytes);
    const bytes = await readFile(file);
    return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  });
}

export function parseJson(file: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const { message } = error as SyntaxError;
    const position = /position (\d+)/.exec(message)?.[1];
    const line = position ? `, line ${text.slice(0, Number(position)).split('\n').length}` : '';
    throw new ServiceError(file + line, `not valid JSON (${message})`);
  }
}

export async function readJson(file: string, maxBytes: number): Promise<unknown> {
  return parseJson(file, await readText(file, maxBytes));
}
