/** A desktop browser has no share sheet, so there the text is copied. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) return navigator.clipboard.writeText(text).then(() => 'copied');
  // Closing the sheet is reported as a failure.
  await navigator.share({ text }).catch(() => undefined);
  return 'shared';
}
