import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const fromRoot = (...parts: string[]): string => path.resolve(__dirname, '../..', ...parts);

export const read = (...parts: string[]): string => readFileSync(fromRoot(...parts), 'utf8');

/** The first group of every match. */
export const captures = (text: string, pattern: RegExp): string[] =>
  Array.from(text.matchAll(pattern), (match) => match[1] ?? '');

/** Asks git, since a checkout that has been built also holds Gradle's output, the pods and perhaps a key. */
export const trackedFiles = (folder: string): string[] =>
  execFileSync('git', ['ls-files', folder], { cwd: fromRoot(), encoding: 'utf8' }).trim().split('\n');

export const FONT_FOLDER: string = fromRoot('src/app/assets/fonts');

export const FONT_FILES: string[] = readdirSync(FONT_FOLDER).filter((file) => file.endsWith('.otf'));
