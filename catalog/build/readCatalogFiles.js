import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  classesFileSchema,
  combinationFileSchema,
  ingredientFileSchema,
  interactionFileSchema,
  sourcesFileSchema,
} from '@dosewave/domain';
import { z } from 'zod';

/** Relative to the repository root, where npm scripts and Jest run. */
export const CATALOG_DIRECTORY = 'catalog';

function parseFile(filePath, schema) {
  const result = schema.safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (!result.success) throw new TypeError(z.prettifyError(result.error));
  return result.data;
}

/**
 * Reads the catalog's files. Each ingredient, combination and interaction file gets a `filePath`;
 * one that does not match its schema is left out and reported in `errors`.
 */
export function readCatalogFiles(directory = CATALOG_DIRECTORY) {
  const errors = [];
  const parseDirectory = (name, schema) =>
    readdirSync(path.join(directory, name))
      .filter((fileName) => fileName.endsWith('.json'))
      .flatMap((fileName) => {
        const filePath = path.join(directory, name, fileName);
        try {
          return { ...parseFile(filePath, schema), filePath };
        } catch (error) {
          errors.push(`${filePath}: ${error.message}`);
          return [];
        }
      });

  return {
    ingredientFiles: parseDirectory('ingredients', ingredientFileSchema),
    combinationFiles: parseDirectory('combinations', combinationFileSchema),
    interactionFiles: parseDirectory('interactions', interactionFileSchema),
    classes: parseFile(path.join(directory, 'classes.json'), classesFileSchema),
    publications: parseFile(path.join(directory, 'sources.json'), sourcesFileSchema),
    symptomTerms: parseFile(path.join(directory, 'symptoms.json'), z.array(z.string())),
    errors,
  };
}

/** Lists the files that cite sources. */
export function listContentFiles({ ingredientFiles, combinationFiles, interactionFiles }) {
  return [...ingredientFiles, ...combinationFiles, ...interactionFiles];
}
