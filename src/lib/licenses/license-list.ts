export interface PackageLicense {
  name: string;
  /** An SPDX expression, and the key of the text in `LicenseList.texts`. */
  license: string;
  /** The package's copyright lines, or an empty string when it states none. */
  copyright: string;
}

/** The content of `licenses.json`, which `npm run licenses:build` writes. */
export interface LicenseList {
  packages: PackageLicense[];
  /** Each licence's terms, stored once and without copyright lines. */
  texts: Record<string, string>;
}
