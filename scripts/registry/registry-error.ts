/** The registry export is malformed. The message names the sheet, row or column at fault. */
export class RegistryError extends Error {}
