const LONGEST_HEADING = 60;

/** A short line that ends in a colon, such as "For the sauce:". It has no checkbox, number or amount. */
export function isSectionHeading(text: string): boolean {
  return text.length <= LONGEST_HEADING && /\S\s*[:：]\s*$/.test(text);
}
