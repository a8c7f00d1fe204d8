import { answer, currentPlan, planRequestSchema, rulesRequestSchema } from './rules';

// Swift calls these functions in a bare `JSContext`. Each takes JSON and returns JSON.

export function answerJson(request: string): string {
  return JSON.stringify(answer(rulesRequestSchema.parse(JSON.parse(request))));
}

export function planJson(request: string): string {
  return JSON.stringify(currentPlan(planRequestSchema.parse(JSON.parse(request))));
}
