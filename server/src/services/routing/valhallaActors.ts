import type { Actor } from '@valhallajs/valhallajs';
import { createValhallaConfig } from './valhallaConfig.js';

/**
 * Actors are never released. The binding caches native state per thread under the actor's memory
 * address, so a new actor at the address of a collected one would read the previous graph.
 */
const actorsByDirectory = new Map<string, Actor>();

/** An actor runs its requests on Node's worker pool, outside the event loop. */
export type RoutingActor = Pick<Actor, 'route' | 'locate'>;

export type RoutingActorLoader = (graphDirectory: string) => Promise<RoutingActor>;

/** Imports the binding on first use, since it throws on a platform that it has no binary for. */
export const loadValhallaActor: RoutingActorLoader = async (graphDirectory) => {
  const { Actor } = await import('@valhallajs/valhallajs');
  const actor =
    actorsByDirectory.get(graphDirectory) ?? new Actor(createValhallaConfig(graphDirectory));
  actorsByDirectory.set(graphDirectory, actor);
  return actor;
};
