import type { Timeline } from './timeline';

/** How much a second as a secondary muscle counts, beside a second as a primary one. */
const SECONDARY_SHARE = 0.4;

/** The work that a routine plans, by movement id. */
export function plannedWorkMs({ steps }: Timeline): Record<string, number> {
  const workMs: Record<string, number> = {};
  for (const step of steps) workMs[step.item.movement.id] = (workMs[step.item.movement.id] ?? 0) + step.workMs;
  return workMs;
}

/** How long each muscle is worked, as a share of the longest, with the longest first. */
export function muscleWeights({ items }: Timeline, workMs: Record<string, number>): Record<string, number> {
  const totals = new Map<string, number>();
  const add = (muscleIds: string[], ms: number) =>
    muscleIds.forEach((id) => totals.set(id, (totals.get(id) ?? 0) + ms));

  for (const [movementId, ms] of Object.entries(workMs)) {
    const movement = items.find((item) => item.movement.id === movementId)?.movement;
    if (!movement || ms === 0) continue;
    add(movement.muscleIds, ms);
    add(movement.secondaryMuscleIds, ms * SECONDARY_SHARE);
  }
  const longestMs = Math.max(...totals.values());
  return Object.fromEntries([...totals].sort((a, b) => b[1] - a[1]).map(([id, ms]) => [id, ms / longestMs]));
}
