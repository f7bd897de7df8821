/** Joins the non-empty parts of a subtitle: "4 years · Explorers". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
