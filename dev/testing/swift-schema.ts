import type { SgNode } from '@ast-grep/napi';
import * as z from 'zod';

import { bodyOf } from './swift-source';

const PRIMITIVES: Record<string, z.ZodType> = {
  Bool: z.boolean(),
  Date: z.number(),
  Double: z.number(),
  Int: z.int(),
  String: z.string(),
};

/** The JSON of a `Codable` type, read from its Swift source. A field that Swift lacks is refused. */
export function swiftSchema(type: string): z.ZodType {
  if (type.endsWith('?')) return swiftSchema(type.slice(0, -1)).optional();
  if (type.startsWith('[')) return swiftSchema(type.slice(1, -1)).array();
  return PRIMITIVES[type] ?? declaredSchema(bodyOf(type));
}

/** Every field of a type and of the types inside it, as `Type.field`, that no sample fills. */
export function unfilledFields(type: string, samples: unknown[]): string[] {
  const unfilled = new Map<string, boolean>();

  function visit(typeName: string, values: unknown[]): void {
    if (typeName in PRIMITIVES) return;
    for (const [name, fieldType] of storedProperties(bodyOf(typeName))) {
      const found = values.flatMap((value) => Object(value)[name] ?? []);
      const field = `${typeName}.${name}`;
      unfilled.set(field, found.length === 0 && unfilled.get(field) !== false);
      visit(fieldType.replace(/\W/g, ''), found);
    }
  }

  visit(type, samples);
  return [...unfilled.keys()].filter((field) => unfilled.get(field));
}

function declaredSchema(body: SgNode): z.ZodType {
  if (body.kind() === 'enum_class_body') {
    const rule = { kind: 'simple_identifier', inside: { kind: 'enum_entry' } };
    return z.enum(body.findAll({ rule }).map((name) => name.text()));
  }
  const fields = storedProperties(body).map(([name, type]) => [name, swiftSchema(type)]);
  return z.strictObject(Object.fromEntries(fields));
}

function storedProperties(body: SgNode): [name: string, type: string][] {
  return body.children().flatMap((member): [string, string][] => {
    const [, name, type] = /^(?:let|var) (\w+): (\S+)$/.exec(member.text()) ?? [];
    return name && type ? [[name, type]] : [];
  });
}
