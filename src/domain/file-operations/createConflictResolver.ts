import { AbortError } from '../../engine/scheduling';
import {
  canReplace,
  type ConflictKind,
  type ConflictResolution,
  type NameConflict,
  type ResolveConflict,
} from './NameConflict';

interface RememberedDecision {
  readonly resolution: ConflictResolution;
  readonly conflictKind: ConflictKind;
}

/**
 * Returns a function that calls `resolveConflict` unless a decision for the rest applies. None
 * applies after the first attempt, because another app has just written the target.
 */
export function createConflictResolver(
  resolveConflict: ResolveConflict,
): (conflict: NameConflict, attemptNumber: number) => Promise<ConflictResolution> {
  let rememberedDecision: RememberedDecision | null = null;

  return async (conflict, attemptNumber) => {
    if (attemptNumber === 1 && rememberedDecision && coversConflict(rememberedDecision, conflict)) {
      return rememberedDecision.resolution;
    }
    const decision = await resolveConflict(conflict);
    if (decision === null) {
      throw new AbortError();
    }
    if (decision.resolution === 'replace' && !canReplace(conflict)) {
      return 'skip';
    }
    if (decision.appliesToRest) {
      rememberedDecision = { resolution: decision.resolution, conflictKind: conflict.kind };
    }
    return decision.resolution;
  };
}

/** Consent to replace the files that were already there does not extend to the selected ones. */
function coversConflict(decision: RememberedDecision, conflict: NameConflict): boolean {
  return (
    decision.resolution !== 'replace' ||
    conflict.kind === 'file' ||
    conflict.kind === decision.conflictKind
  );
}
