import type {UnitSystem} from '../../utils/units';
import type {Turn} from './course';
import {formatSpokenDistance} from './turnDistance';

const TURN_CUE_TIME_S = 6;
const MIN_TURN_CUE_DISTANCE_M = 35;
const ADVANCE_CUE_TIME_S = 25;
const MIN_ADVANCE_CUE_DISTANCE_M = 150;
/** A turn that lies further behind the rider than this was skipped, and is not spoken. */
const MAX_LATE_DISTANCE_M = 30;

/** The indexes of the last turns that have had their cues. */
export interface CueState {
  advanceIndex: number;
  turnIndex: number;
}

export const INITIAL_CUE_STATE: CueState = {advanceIndex: -1, turnIndex: -1};

/** Each turn gets a cue just before it and, where there is room, one in advance. */
export function getTurnCue(
  turns: readonly Turn[],
  state: CueState,
  {
    distanceM,
    speedMs,
    units,
  }: {distanceM: number; speedMs: number; units: UnitSystem},
): {state: CueState; text: string | null} {
  const turnCueM = Math.max(MIN_TURN_CUE_DISTANCE_M, speedMs * TURN_CUE_TIME_S);
  const instructions: string[] = [];
  let index = state.turnIndex + 1;
  let turn = turns[index];
  while (turn && turn.distanceM - distanceM <= turnCueM) {
    // Arrival has its own cue.
    if (
      turn.maneuver !== 'arrive' &&
      distanceM - turn.distanceM <= MAX_LATE_DISTANCE_M
    ) {
      instructions.push(
        instructions.length ? lowerFirst(turn.instruction) : turn.instruction,
      );
    }
    turn = turns[++index];
  }
  if (index > state.turnIndex + 1) {
    return {
      state: {...state, turnIndex: index - 1},
      text: instructions.join(', then ') || null,
    };
  }
  const advanceCueM = Math.max(
    MIN_ADVANCE_CUE_DISTANCE_M,
    speedMs * ADVANCE_CUE_TIME_S,
  );
  const gapM = (turn?.distanceM ?? Infinity) - distanceM;
  const isPreviousTurnPassed = distanceM >= (turns[index - 1]?.distanceM ?? 0);
  if (
    turn &&
    turn.maneuver !== 'straight' &&
    state.advanceIndex < index &&
    isPreviousTurnPassed &&
    gapM <= advanceCueM &&
    gapM >= 2 * turnCueM
  ) {
    return {
      state: {...state, advanceIndex: index},
      text: `In ${formatSpokenDistance(gapM, units)}, ${lowerFirst(turn.instruction)}`,
    };
  }
  return {state, text: null};
}

function lowerFirst(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}
