export interface Region {
  /** Returns the ISO 3166-1 alpha-2 code of the phone's region setting, if it has one. */
  getRegionCode(): string | null
}
