import type { BoardSeed } from './seed';
import type { Template } from './template';

export function seedFromTemplate({ name, hypotheses }: Template): BoardSeed {
  return { title: name, hypotheses, evidence: [] };
}
