import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join, resolve, sep} from 'node:path';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';

export const ROOT = resolve(__dirname, '../..');

export const exists = path => existsSync(join(ROOT, path));
export const read = path => readFileSync(join(ROOT, path), 'utf8');

/** The paths under a folder that match a pattern, from the project's root. */
export const filesIn = (folder, pattern) =>
  readdirSync(join(ROOT, folder), {recursive: true})
    .map(path => `${folder}/${path.replaceAll(sep, '/')}`)
    .filter(path => pattern.test(path));

export const FLAVOURS = ['phone', 'wear'];

/** The files that Gradle builds into a flavour. */
export const flavourFiles = (flavour, pattern) =>
  ['main', flavour].flatMap(sourceSet =>
    filesIn(`android/app/src/${sourceSet}`, pattern),
  );

/** Throws unless the file is well-formed XML. */
export function xmlElements(path, tag = '*') {
  const parser = new DOMParser({onError: onWarningStopParsing});
  return Array.from(
    parser.parseFromString(read(path), 'text/xml').getElementsByTagName(tag),
  );
}
