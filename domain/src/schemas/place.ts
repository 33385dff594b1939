import * as z from 'zod';
import { LIMITS } from '../rules/limits';
import { idSchema, latitude, longitude, requiredText } from './common';

export const placeSchema = z.object({
  id: idSchema,
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  outline: z.array(z.array(z.array(z.tuple([z.number(), z.number()])))).nullable(),
});
export type Place = z.infer<typeof placeSchema>;

export const newPlace = z.object({ name: requiredText('The name', LIMITS.placeName), lat: latitude, lon: longitude });
export const placeChange = newPlace.partial();

export const importQuery = z.object({ dryRun: z.stringbool().optional() });

export const importResultSchema = z.object({
  dryRun: z.boolean(),
  added: z.number(),
  /** Places in the file that the organization already has. */
  unchanged: z.number(),
  /** The first of the added places. */
  preview: z.array(placeSchema.pick({ name: true, lat: true, lon: true })),
  /** What the reader had to decide, such as swapping latitude and longitude. */
  notes: z.array(z.string()),
});
export type ImportResult = z.infer<typeof importResultSchema>;
