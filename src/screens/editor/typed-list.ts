import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { fitsLength, LIMITS } from '@/core/limits';
import type { Block } from '@/core/routine';
import { blockSchema } from '@/core/routine-schema';

import { durationProblem, PROBLEMS } from './problems';
import { newBlock } from './starting-values';

/** Several blocks of one length, typed or pasted with one name on each line. */
export interface TypedList {
  names: string;
  durationSec: number;
  /** Zero leaves the rests out. */
  restSec: number;
}

export type ListProblems = Partial<Record<keyof TypedList, string>>;

const LINE_BREAK = /[\n\r\u2028\u2029]/;
/** The bullet or number that a line has when it is pasted from a note, such as "- " or "3. ". */
const LIST_MARKER = /^\s*(?:[•◦·]|[-–*](?=\s|$)|\d+[.)、](?!\d))/;
const CHECKBOX = /^\s*(?:\[[ xX]\]|[☐☑✓])/;

export function blocksFromList(list: TypedList, i18n: I18n): Block[] {
  const rests =
    list.restSec === 0 ? [] : [{ ...newBlock('rest', i18n), durationSec: list.restSec }];
  return list.names
    .split(LINE_BREAK)
    .map(nameOnLine)
    .filter((name) => name !== '')
    .flatMap((name) => [
      { ...newBlock('work', i18n), name, durationSec: list.durationSec },
      ...rests,
    ]);
}

/** What keeps the list from being added to a timer that already has `blockCount` blocks. */
export function listProblems(list: TypedList, blockCount: number, i18n: I18n): ListProblems {
  return {
    names: namesProblem(blocksFromList(list, i18n), blockCount, i18n),
    durationSec: lengthProblem(list.durationSec, i18n),
    restSec: list.restSec === 0 ? undefined : lengthProblem(list.restSec, i18n),
  };
}

function nameOnLine(line: string): string {
  return line.replace(LIST_MARKER, '').replace(CHECKBOX, '').replace(/\t+/g, ' ').trim();
}

function namesProblem(blocks: Block[], blockCount: number, i18n: I18n): string | undefined {
  if (blocks.length === 0) return i18n._(PROBLEMS.nameMissing);
  if (blockCount + blocks.length > LIMITS.blocks) return i18n._(PROBLEMS.tooManyBlocks);
  const maxLength = LIMITS.blockNameLength;
  const name = blocks.find((block) => !fitsLength(block.name, maxLength))?.name;
  return name && i18n._(msg`“${name}” has more than ${maxLength} characters.`);
}

function lengthProblem(durationSec: number, i18n: I18n): string | undefined {
  const issue = blockSchema.shape.durationSec.safeParse(durationSec).error?.issues[0];
  return issue && durationProblem(issue, i18n);
}
