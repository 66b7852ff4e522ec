import { desc, eq } from 'drizzle-orm';

import type { PreviousNote } from '../domain/model/place';
import type { AppDatabase } from './database';
import { previousNotes } from './schema/records';

export function createPreviousNoteRepository(database: AppDatabase) {
  return {
    /** Lists the notes of all places, newest first. */
    listNotes(): PreviousNote[] {
      return database.select().from(previousNotes).orderBy(desc(previousNotes.id)).all();
    },

    addNote(note: Omit<PreviousNote, 'id'>): void {
      database.insert(previousNotes).values(note).run();
    },

    deleteNote(id: number): void {
      database.delete(previousNotes).where(eq(previousNotes.id, id)).run();
    },
  };
}
