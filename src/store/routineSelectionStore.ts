import { createStore, type StoreApi } from 'zustand/vanilla';

import { getRoutineMoment, type RoutineMoment } from '@/domain/routine/getRoutineMoment';

/** The day and slot that the Routine tab shows. The tab bar follows the slot's theme. */
export interface RoutineSelectionState extends RoutineMoment {
  selectRoutine: (selection: Partial<RoutineMoment>) => void;
}

export function createRoutineSelectionStore(): StoreApi<RoutineSelectionState> {
  return createStore<RoutineSelectionState>((set) => ({
    ...getRoutineMoment(new Date()),
    selectRoutine: (selection) => set(selection),
  }));
}
