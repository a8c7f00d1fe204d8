import { readdirSync, readFileSync } from 'node:fs';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

export const SWIFT_FILES = ['targets', 'modules'].flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.swift'))
    .map((file) => `${folder}/${file}`),
);

export const ALL_SWIFT = SWIFT_FILES.map((file) => readFileSync(file, 'utf8')).join('\n');

const declarations = parse('swift', ALL_SWIFT).root().children();

/** The lines on which the parser skipped text, or made up a token that was missing. */
export function linesWithSyntaxErrors(source: string): number[] {
  const search = (node: SgNode): number[] =>
    node.kind() === 'ERROR' || node.text() === ''
      ? [node.range().start.line + 1]
      : node.children().flatMap(search);
  return search(parse('swift', source).root());
}

/** The body of one of our top-level structs or enums. */
export function bodyOf(typeName: string): SgNode {
  const opening = new RegExp(`^(struct|enum) ${typeName}\\b`);
  const body = declarations.find((node) => opening.test(node.text()))?.field('body');
  if (!body) throw new Error(`Swift declares no ${typeName}`);
  return body;
}
