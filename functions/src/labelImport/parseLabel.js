import { z } from 'zod';

const textListSchema = z.array(z.string()).default([]);

const labelSchema = z
  .object({
    set_id: z.guid(),
    version: z.coerce.number().int().positive(),
    effective_time: z
      .string()
      .transform((text) => text.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3'))
      .pipe(z.iso.date()),
    openfda: z
      .object({
        generic_name: textListSchema,
        product_type: textListSchema,
        route: textListSchema,
        is_original_packager: z.array(z.boolean()).default([]),
      })
      .prefault({}),
  })
  .transform(({ set_id: setId, version, effective_time: date, openfda }) => ({
    setId,
    version,
    date,
    genericName: openfda.generic_name[0] ?? null,
    productTypes: openfda.product_type,
    routes: openfda.route,
    isOriginalPackager: openfda.is_original_packager.includes(true),
  }));

/** Returns the fields of an openFDA label record that the import uses, or null if it is invalid. */
export function parseLabel(record) {
  return labelSchema.safeParse(record).data ?? null;
}
