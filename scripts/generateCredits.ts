/** `npm run generate:credits`: writes the app's credits from CREDITS.md and the dependencies' licence files. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'src/features/profile/credits.json';

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Joins the lines of each paragraph, so that the text wraps at the width of the screen. */
function readLicenseText(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function stripMarkup(text: string): string {
  return text.replace(/\[(.*?)\]\(.*?\)/g, '$1').replaceAll('`', '');
}

function parseTable(markdown: string): Record<string, string>[] {
  const [headers, , ...rows] = markdown
    .split('\n')
    .filter(line => line.startsWith('|'))
    .map(line => line.split('|').map(cell => cell.trim()));
  return rows.map(cells => Object.fromEntries(headers.map((header, index) => [header, cells[index]])));
}

function buildCredit(row: Record<string, string>) {
  const name = row.Work ?? row.Shows;
  if (!name || !row.Licence) {
    throw new Error(
      `A CREDITS.md table needs the columns Licence, and Work or Shows: ${JSON.stringify(row)}`,
    );
  }
  const licensePath = /\]\((?!https?:)(.*?)\)/.exec(row.Licence)?.[1];
  return {
    name: stripMarkup(name).replace(/, through .*/, ''),
    details: [row.Use, row.Author, row.Licence].filter(Boolean).map(stripMarkup),
    licenseText: licensePath && readLicenseText(licensePath),
  };
}

/** Omits the sections on sample data, which a release does not contain. */
function readSections() {
  const [, ...sections] = readFileSync('CREDITS.md', 'utf8').split(/^## /m);
  return sections
    .filter(section => !section.startsWith('Sample'))
    .map(section => ({ title: section.split('\n')[0], credits: parseTable(section).map(buildCredit) }))
    .filter(section => section.credits.length > 0);
}

function readLibrary(name: string) {
  const directory = path.join('node_modules', name);
  const licenseFileName = readdirSync(directory).find(fileName => /^licen[cs]e(\.|$)/i.test(fileName));
  return {
    name,
    details: [readJson(path.join(directory, 'package.json')).license],
    licenseText: licenseFileName && readLicenseText(path.join(directory, licenseFileName)),
  };
}

const libraries = Object.keys(readJson('package.json').dependencies).map(readLibrary);
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ sections: readSections(), libraries }, null, 2)}\n`);
