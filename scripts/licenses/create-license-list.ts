import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseList, PackageLicense } from '~/lib/licenses/license-list';

import { countValues } from '../count-values';

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying)/i;
const COPYRIGHT_LINE_PATTERN =
  /^[\s#*>]*(?:Copyright (?:\([cC]\)|©|\d{4}|(?!Holder)[A-Z]).*|©.*)$/gm;
/** The Apache licence ends with instructions for applying it, which are not part of its terms. */
const APACHE_APPENDIX_PATTERN = /APPENDIX: How to apply[^]*/;
const FONT_PACKAGE_PREFIX = '@expo-google-fonts/';

/** Packages whose manifest has no `license`, identified from their licence files. */
const UNDECLARED_LICENSES: Record<string, string> = { suncalc: 'BSD-2-Clause' };

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
}

interface LicensedPackage extends PackageLicense {
  terms: string;
}

/** Returns the innermost package directory that contains `modulePath`, or null for own source. */
export function getPackageDirectory(modulePath: string): string | null {
  return /^\/?(.*node_modules\/(?:@[^/]+\/)?[^/.][^/]*)\//.exec(modulePath)?.[1] ?? null;
}

export function createLicenseList(packageDirectories: readonly string[]): LicenseList {
  const packagesByName = new Map(
    packageDirectories.map(readPackage).map((entry) => [entry.name, entry]),
  );
  const packages = [...packagesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
  const licenses = [...new Set(packages.map(({ license }) => license))].sort();
  return {
    packages: packages.map(({ name, license, copyright }) => ({ name, license, copyright })),
    texts: Object.fromEntries(licenses.map((license) => [license, findTerms(packages, license)])),
  };
}

function findTerms(packages: readonly LicensedPackage[], license: string): string {
  const candidates = packages.filter((entry) => entry.license === license && entry.terms);
  const [mostCommon] = countValues(candidates.map(({ terms }) => terms));
  if (!mostCommon) throw new Error(`No package with license ${license} has a license file`);
  return mostCommon[0];
}

function readPackage(directory: string): LicensedPackage {
  const manifestText = readFileSync(path.join(directory, 'package.json'), 'utf8');
  const {
    name,
    author,
    license = UNDECLARED_LICENSES[name],
  } = JSON.parse(manifestText) as PackageManifest;
  if (!license)
    throw new Error(`${directory}/package.json has no license; add it to UNDECLARED_LICENSES`);

  // A font package's own licence covers its code. The font files have another.
  const isFont = name.startsWith(FONT_PACKAGE_PREFIX);
  const fileName = isFont
    ? 'LICENSE_FONT'
    : readdirSync(directory).find((candidate) => LICENSE_FILE_PATTERN.test(candidate));
  const fileText = fileName ? readFileSync(path.join(directory, fileName), 'utf8') : '';
  const text = fileText.replace(APACHE_APPENDIX_PATTERN, '');

  const copyrightLines = text.match(COPYRIGHT_LINE_PATTERN) ?? [];
  const authorName = (typeof author === 'object' ? author.name : author)?.replace(/\s*[<(].*/, '');
  return {
    name,
    license: isFont ? license.replace('MIT AND ', '') : license,
    copyright:
      [...new Set(copyrightLines.map((line) => line.replace(/^[\s#*>]+/, '').trim()))].join('\n') ||
      (authorName ? `Copyright ${authorName}` : ''),
    terms: unwrapParagraphs(text.replace(COPYRIGHT_LINE_PATTERN, '')),
  };
}

/** Removes the line breaks within paragraphs, so that the text wraps to the screen. */
function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join('\n\n');
}
