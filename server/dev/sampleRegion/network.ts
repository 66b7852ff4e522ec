import { z } from 'zod';
import network from './network.json' with { type: 'json' };

const townSchema = z.object({
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  language: z.enum(['en', 'es', 'fr']),
  /** A city gets a street grid, many venues of every category, and events. */
  isCity: z.boolean().default(false),
});

export type SampleTown = z.infer<typeof townSchema>;

export const SAMPLE_TOWNS = z.array(townSchema).parse(network.towns);

export function getTown(name: string): SampleTown {
  const town = SAMPLE_TOWNS.find((candidate) => candidate.name === name);
  if (!town) throw new Error(`A road in network.json names the unknown town "${name}"`);
  return town;
}

/** Every pair of towns that a road joins directly. */
export const TOWN_PAIRS = network.roads.flatMap((townNames) =>
  townNames.flatMap((name, index) => {
    const nextName = townNames[index + 1];
    return nextName ? [{ from: getTown(name), to: getTown(nextName) }] : [];
  }),
);
