const MAX_QUOTED_LENGTH = 24;

/** Shortens user text that a message quotes. */
export function truncateText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}
