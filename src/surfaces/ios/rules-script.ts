import { answer, rulesRequestSchema } from './rules';

/** The script's one function, which Swift calls in a bare `JSContext`: JSON in, and JSON out. */
export function answerJson(request: string): string {
  return JSON.stringify(answer(rulesRequestSchema.parse(JSON.parse(request))));
}
