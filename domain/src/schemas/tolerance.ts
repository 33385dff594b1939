import * as z from 'zod';

const fallbacks = z.registry<{ value: string }>();
const built = new WeakMap<z.core.$ZodType, z.ZodType>();

/** An enum, with the value that the app shows in place of one from a newer server. It is strict unless `tolerant`. */
export function closedList<const Values extends readonly string[]>(
  values: Values,
  fallback: Values[number],
): z.ZodEnum<z.core.util.ToEnum<Values[number]>> {
  const schema = z.enum(values);
  fallbacks.add(schema, { value: fallback });
  return schema;
}

function build(schema: z.core.$ZodType): z.core.$ZodType {
  const fallback = fallbacks.get(schema);
  if (fallback) return z.string().transform((value) => (z.safeParse(schema, value).success ? value : fallback.value));
  if (schema instanceof z.ZodNullable) return tolerant(schema.unwrap()).nullable();
  if (schema instanceof z.ZodOptional) return tolerant(schema.unwrap()).optional();
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries<z.core.$ZodType>(schema.shape);
    return z.object(Object.fromEntries(fields.map(([name, field]) => [name, tolerant(field)])));
  }
  if (schema instanceof z.ZodArray) {
    const { element } = schema;
    if (!(element instanceof z.ZodDiscriminatedUnion)) return z.array(tolerant(element));
    // A fallback here would tell of something that never happened.
    return z.array(z.unknown()).transform((entries) => entries.flatMap((entry) => element.safeParse(entry).data ?? []));
  }
  return schema;
}

/**
 * Gives the schema with which the app reads a server that may be newer than itself. Unknown fields are dropped, an
 * unknown value of a `closedList` becomes its fallback, and a list of several kinds loses the entries that it can't read.
 * A missing field or a wrong type still fails.
 */
export function tolerant<Schema extends z.core.$ZodType>(schema: Schema): z.ZodType<z.output<Schema>> {
  if (!built.has(schema)) built.set(schema, build(schema) as z.ZodType);
  return built.get(schema) as z.ZodType<z.output<Schema>>;
}
