/** At four bytes a character this stays below the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 60;
const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#.\s]+/g;
const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d)$/i;

/** Returns a file name without path separators, dots, or characters that a URI or Windows forbids. */
export function createFileName(name: string, extension: string): string {
  const cleanName = name.replace(UNSAFE_CHARACTERS, ' ').replace(/^[\s=+@-]+/, '');
  const stem = Array.from(cleanName).slice(0, MAX_STEM_LENGTH).join('').trim();
  if (stem === '' || WINDOWS_DEVICE_NAME.test(stem))
    return `Vindsikt ${stem}`.trim() + `.${extension}`;
  return `${stem}.${extension}`;
}

export function removeFileExtension(fileName: string): string {
  return fileName.replace(/\.[a-z]{3,7}$/i, '');
}
