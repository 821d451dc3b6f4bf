import { z } from 'zod';

/** Overpass writes null for a vertex outside the bounding box of `out geom(...)`. */
const geometrySchema = z.array(
  z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) }).nullable(),
);

const elementSchema = z.object({
  type: z.enum(['node', 'way', 'relation', 'area', 'count']),
  id: z.number(),
  tags: z.record(z.string(), z.string()).default({}),
  geometry: geometrySchema.optional(),
  members: z.array(z.object({ role: z.string().default(''), geometry: geometrySchema.optional() })).default([]),
});

const responseSchema = z.object({
  remark: z.string().optional(),
  elements: z.array(elementSchema),
});

export type OverpassElement = z.infer<typeof elementSchema>;
export type OverpassGeometry = z.infer<typeof geometrySchema>;

function parseJson(bytes: Uint8Array, sourceName: string): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new Error(`${sourceName} is not UTF-8 JSON: ${(error as Error).message}`);
  }
}

/** Validates one `out geom` response. `sourceName` is the file or URL that errors name. */
export function parseOverpassResponse(bytes: Uint8Array, sourceName: string): OverpassElement[] {
  const result = responseSchema.safeParse(parseJson(bytes, sourceName));
  if (!result.success) {
    const firstIssue = z.prettifyError(new z.ZodError(result.error.issues.slice(0, 1)));
    throw new Error(`${sourceName} is not an Overpass JSON response:\n${firstIssue}`);
  }
  const { remark, elements } = result.data;
  // A query that exceeds its timeout or memory limit still returns status 200 and some elements.
  if (remark?.includes('error')) {
    throw new Error(`${sourceName} is incomplete; Overpass reported "${remark}"`);
  }
  const ways = elements.filter(({ type }) => type === 'way');
  if (ways.length > 0 && ways.every(({ geometry }) => !geometry)) {
    throw new Error(`${sourceName} has ways without geometry; end the query with "out geom;"`);
  }
  return elements;
}
