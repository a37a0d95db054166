/** Formats a count with a noun whose plural ends in "s": "1 recipe", "2 recipes". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Formats a duration without its zero parts: "45 sec", "8 min", "1 h 40 min". */
export function formatDuration(totalSeconds: number): string {
  const parts = [
    { value: Math.floor(totalSeconds / 3600), unit: 'h' },
    { value: Math.floor((totalSeconds % 3600) / 60), unit: 'min' },
    { value: totalSeconds % 60, unit: 'sec' },
  ].filter(({ value }) => value > 0);
  return parts.map(({ value, unit }) => `${value} ${unit}`).join(' ') || '0 min';
}

/** Removes case and accents, so that "Crème" and "creme" compare equal. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Trims text and replaces each run of spaces and line breaks with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
