import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SAMPLE_DIRECTORY = 'dev/labelServer/records';

function readRecordFile(filePath) {
  try {
    const content = JSON.parse(readFileSync(filePath, 'utf8'));
    return content.results ?? content;
  } catch (error) {
    throw new Error(`Cannot read records from ${filePath}: ${error.message}`, { cause: error });
  }
}

/**
 * Returns the records of every JSON file under `directory`. A file holds one record, an array of
 * records or a whole openFDA response.
 */
export function readRecords(directory = SAMPLE_DIRECTORY) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .flatMap((fileName) => readRecordFile(path.join(directory, fileName)));
}
