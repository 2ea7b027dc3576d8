import path from 'node:path';
import { projectFiles } from './files.js';
import { parts } from './parts.js';
import { stop } from './shell.js';

/**
 * The jobs that these words ask for. A word is a part, `all`, or a piece of a file's path. Everything from the
 * first option on is for the test runner.
 * @param {string[]} args
 * @param {string[]} usual The parts to run where none is named.
 * @returns {import('./side-by-side.js').Job[]}
 */
export function jobsAskedBy(args, usual) {
  const firstOption = args.findIndex((word) => word.startsWith('-'));
  const [words, options] =
    firstOption < 0 ? [args, []] : [args.slice(0, firstOption), args.slice(firstOption)];
  const names = Object.keys(parts);
  const named = names.filter((name) => words.includes(name) || words.includes('all'));
  const filters = words
    .filter((word) => word !== 'all' && !names.includes(word))
    .map((word) => path.normalize(word).replaceAll(path.sep, '/'));

  const matching =
    filters.length > 0 ? projectFiles().filter((file) => filters.some((each) => file.includes(each))) : [];
  const jobs = (named.length > 0 ? named : usual).map((name) => ({
    name,
    options,
    files: matching.filter((file) => parts[name]?.takes?.test(file)),
  }));
  if (filters.length === 0) return jobs;

  const unused = filters.find((each) => !jobs.some(({ files }) => files.some((file) => file.includes(each))));
  if (unused) stop(`"${unused}" matches no file to check, and is none of the parts: ${names.join(', ')}.`);
  const empty = jobs.find(({ name, files }) => files.length === 0 && named.includes(name));
  if (empty) stop(`No file of the part "${empty.name}" matches ${filters.join(' or ')}.`);
  return jobs.filter(({ files }) => files.length > 0);
}
