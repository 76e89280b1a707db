export interface RegionSource {
  /** An OpenStreetMap extract in PBF format. */
  extractPath: string;
  /** Holds SRTM files, such as N46E010.hgt or N46E010.hgt.gz. */
  elevationDirectory?: string;
  /** Sea polygons in WGS84, as a shapefile or GeoJSON. An extract has none. */
  seaPath?: string;
}
