/** Where the recordings and activities of the fixtures start. */
export const ORIGIN = {lat: 48, lon: 11};
