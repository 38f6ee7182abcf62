import { createStore, type StoreApi } from 'zustand';

import type { AlignmentMethod } from '~/lib/ar/accuracy';
import { getDistanceM } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';
import { type OrientationOffset, ZERO_OFFSET } from '~/lib/orientation/orientation-offset';

import { shiftCorrection } from './horizon-match';

/** A compass error comes largely from nearby iron, so it holds only near where it was measured. */
const MAX_MOVE_M = 30;

export interface Alignment {
  method: AlignmentMethod;
  correction: OrientationOffset;
  /** Where the user stood. */
  position: Position;
}

/** `restart` is a restart of the sensors, as after the background. */
export type StaleReason = 'restart' | 'move';

export interface AlignmentState {
  alignment: Alignment | null;
  /** A stale alignment is neither applied nor named until the user confirms it. */
  staleReason: StaleReason | null;
  /** A skyline drag that is shown but not yet confirmed. It changes with every frame of a drag. */
  draftCorrection: OrientationOffset | null;
  /** The landmark that the user picked on the map, kept for the next alignment. */
  pickedPosition: Position | null;
}

export type AlignmentStore = StoreApi<AlignmentState>;

export function createAlignmentStore(): AlignmentStore {
  return createStore<AlignmentState>(() => ({
    alignment: null,
    staleReason: null,
    draftCorrection: null,
    pickedPosition: null,
  }));
}

export function selectActiveAlignment(state: AlignmentState): Alignment | null {
  return state.staleReason ? null : state.alignment;
}

/** Returns the offset to add to the sensors' orientation now. */
export function selectCorrection(state: AlignmentState): OrientationOffset {
  return state.draftCorrection ?? selectActiveAlignment(state)?.correction ?? ZERO_OFFSET;
}

/** Null resets the view to the sensors alone. */
export function setAlignment(store: AlignmentStore, alignment: Alignment | null): void {
  store.setState({ alignment, staleReason: null, draftCorrection: null });
}

/** Moves the drawing `angleDeg` to the right, as a draft. */
export function shiftDraft(store: AlignmentStore, angleDeg: number): void {
  store.setState((state) => ({
    draftCorrection: shiftCorrection(selectCorrection(state), angleDeg),
  }));
}

export function markStale(store: AlignmentStore, staleReason: StaleReason): void {
  if (selectActiveAlignment(store.getState())) store.setState({ staleReason });
}

/** A jump within `accuracyM` is GPS noise, not a move. */
export function markStaleIfMoved(
  store: AlignmentStore,
  position: Position,
  accuracyM: number | null,
): void {
  const { alignment } = store.getState();
  const maxMoveM = Math.max(MAX_MOVE_M, accuracyM ?? 0);
  if (alignment && getDistanceM(alignment.position, position) > maxMoveM) markStale(store, 'move');
}
