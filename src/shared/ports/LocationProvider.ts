export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationProvider {
  /** Never prompts. Resolves to null if no position is available in time. */
  getCoordinates(): Promise<Coordinates | null>;
}
