import {splitGraphemes} from 'unicode-segmenter/grapheme';
import * as z from 'zod';

export const OPPONENT_LIMIT = 30;
const SOMETHING_VISIBLE = /[^\s\u200B-\u200F\u2060]/;

/** Characters as a reader counts them: a family emoji or a letter with its accents is one. */
export const charactersOf = (text: string) => [...splitGraphemes(text)];

export const opponentLabelSchema = z
  .string()
  .overwrite(text => text.replace(/\s+/g, ' ').trim())
  .regex(SOMETHING_VISIBLE, 'nameMissing')
  .refine(text => charactersOf(text).length <= OPPONENT_LIMIT, 'nameTooLong');

/** "Sam", "sam " and "SAM" are one opponent. */
export const opponentKey = (label: string) =>
  label.trim().normalize().toLowerCase();
