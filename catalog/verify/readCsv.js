import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

/** Returns the rows of `relativePath` in the first directory that has it, or `null`. */
export function readCsv(directories, relativePath) {
  const filePath = directories
    .map((directory) => path.join(directory, relativePath))
    .find((candidate) => existsSync(candidate));
  if (!filePath) return null;
  return Papa.parse(readFileSync(filePath, 'utf8'), { header: true, skipEmptyLines: true }).data;
}
