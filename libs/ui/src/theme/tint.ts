function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) =>
    parseInt(hexColor.slice(offset, offset + 2), 16)
  );
}

/** Returns the `#RRGGBB` colour `hexColor` with an alpha of `opacity`. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return `rgba(${parseChannels(hexColor).join(', ')}, ${opacity})`;
}

/** Returns the `#RRGGBB` colour `hexColor` mixed with `whiteRatio` of white. */
export function lightenColor(hexColor: string, whiteRatio: number): string {
  const channels = parseChannels(hexColor).map((channel) =>
    Math.round(channel + (255 - channel) * whiteRatio)
  );
  return `rgb(${channels.join(', ')})`;
}
