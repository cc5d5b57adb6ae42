/** Whitespace, dashes and ASCII punctuation, much of which a file system or a file URI reserves. */
const SEPARATOR_PATTERN = /[\s–!-/:-@[-`{-~]+/g;

/** At 4 bytes a code point, this keeps the file name below the limit of 255 bytes. */
const MAX_NAME_LENGTH = 40;

/** "mileage-golf-estate-june-2026.pdf". */
export function getReportFileName(vehicleName: string, periodText: string): string {
  const shortName = [...vehicleName].slice(0, MAX_NAME_LENGTH).join('');
  const baseName = `mileage ${shortName} ${periodText}`.replace(SEPARATOR_PATTERN, '-');
  return `${baseName.toLowerCase()}.pdf`;
}
