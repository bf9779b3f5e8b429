export interface Clock {
  /** Returns the wall-clock time, which the user can move in either direction. */
  getNow(): Date
}
