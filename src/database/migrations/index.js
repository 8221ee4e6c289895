import { INITIAL_SCHEMA } from './001-initial-schema';

/** Migration n is at index n - 1. A released migration is never edited; append a new one. */
export const MIGRATIONS = [INITIAL_SCHEMA];
