/** Joins the parts that are present into a line such as "17.9 km · 690 m up". */
export function joinDetails(parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
