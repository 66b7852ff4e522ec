import { trimCommonEnds } from '../lists/trimCommonEnds';
import type { Place } from '../model/place';
import { normalizeText } from '../text/normalizeText';
import {
  createLiteralScorer,
  createSearchEntry,
  createTypoScorer,
  type EntryScorer,
  type SearchEntry,
} from './placeScoring';

/**
 * Caches the normalized text of each place, which is the costly part of a search. A query scans
 * that text with native string functions, and an edit replaces one entry.
 */
export class PlaceSearchIndex {
  private readonly entries = new Map<string, SearchEntry>();
  private readonly pendingPlaces = new Map<string, Place>();
  private places: readonly Place[] = [];

  /** Drops removed places, and queues those whose record changed identity. */
  setPlaces(places: readonly Place[]): void {
    if (places === this.places) return;
    const [replacedPlaces, changedPlaces] = trimCommonEnds(this.places, places);
    this.places = places;
    const changedIds = new Set(changedPlaces.map(({ id }) => id));
    for (const { id } of replacedPlaces) {
      this.pendingPlaces.delete(id);
      if (!changedIds.has(id)) this.entries.delete(id);
    }
    for (const place of changedPlaces) {
      if (this.entries.get(place.id)?.place !== place) this.pendingPlaces.set(place.id, place);
    }
  }

  /** Indexes up to `maxCount` queued places. Returns true when more remain. */
  indexPendingPlaces(maxCount = Infinity): boolean {
    let indexedCount = 0;
    for (const place of this.pendingPlaces.values()) {
      if (indexedCount++ === maxCount) return true;
      this.entries.set(place.id, createSearchEntry(place));
      this.pendingPlaces.delete(place.id);
    }
    return false;
  }

  /** Returns the best matches first. Typos are corrected only when nothing matches as typed. */
  search(text: string, limit: number): Place[] {
    const query = normalizeText(text);
    if (query === '') return [];
    this.indexPendingPlaces();
    const matches = this.findBestMatches(createLiteralScorer(query), limit);
    return matches.length > 0 ? matches : this.findBestMatches(createTypoScorer(query), limit);
  }

  /** Returns every place that matches `text` as typed, for filtering a list. */
  findAllMatches(text: string): ReadonlySet<Place> {
    this.indexPendingPlaces();
    const scoreEntry = createLiteralScorer(normalizeText(text));
    const matches = new Set<Place>();
    this.entries.forEach((entry) => {
      if (scoreEntry(entry) !== null) matches.add(entry.place);
    });
    return matches;
  }

  private findBestMatches(scoreEntry: EntryScorer, limit: number): Place[] {
    const matches: { place: Place; rank: number }[] = [];
    let rankToBeat = Infinity;
    this.entries.forEach((entry) => {
      const rank = scoreEntry(entry);
      if (rank === null || rank >= rankToBeat) return;
      matches.push({ place: entry.place, rank });
      matches.sort((first, second) => first.rank - second.rank).splice(limit);
      rankToBeat = matches[limit - 1]?.rank ?? Infinity;
    });
    return matches.map(({ place }) => place);
  }
}
