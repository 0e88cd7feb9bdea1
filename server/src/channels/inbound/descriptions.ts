// Readable text for messages that are not text.

/** The readable message can still follow, and then takes its place. */
export const UNAVAILABLE_TEXT = '[WhatsApp could not pass this message on. Ask the customer to send it again]';

type Piece = string | false | undefined;

export function joined(separator: string, ...pieces: Piece[]): string {
  return pieces.filter(Boolean).join(separator);
}

export function lines(...pieces: Piece[]): string {
  return joined('\n', ...pieces);
}

export function describeLocation(place: {
  latitude?: number;
  longitude?: number;
  name?: string;
  address?: string;
}): string {
  const point = joined(', ', place.latitude?.toString(), place.longitude?.toString());
  return lines(joined(': ', 'Location', point), place.name, place.address);
}

export function describeContactCard(name: string | undefined, details: Piece[]): string {
  return lines(joined(': ', 'Contact', name), ...details);
}
