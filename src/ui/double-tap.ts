/** A second tap that comes within this time was aimed at the same thing as the first. */
export const DOUBLE_TAP_MS = 400;
