/** The suite's clock: every event in the feeds is later. */
export const REFERENCE_TIME = new Date('2027-01-01T12:00:00Z');
