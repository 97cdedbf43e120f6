const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

export function formatNumber(value: number): string {
  // Intl calls cross into Java on Android, and most values need no grouping.
  return value < 1000 ? String(value) : NUMBER_FORMAT.format(value);
}

/** formatCount(1, 'item') is "1 item"; formatCount(1200, 'item') is "1,200 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
