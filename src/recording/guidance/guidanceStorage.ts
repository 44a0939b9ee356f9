import type {KeyValueStorage} from '../../platform/storage';
import {createTaskQueue} from '../../utils/taskQueue';
import {
  type Course,
  createCourse,
  type Detour,
  type GuidedRoute,
} from './course';
import {INITIAL_PROGRESS, type Progress} from './progress';

/** The version is part of the keys. A new format needs new keys, and must still read these. */
const COURSE_KEY = 'guidance.v1.course';
const PROGRESS_KEY = 'guidance.v1.progress';

interface StoredCourse {
  rideId: string;
  route: GuidedRoute;
  detour: Detour | null;
}

/** A failed write only costs the guidance of a ride that is then killed, so it is not reported. */
export interface GuidanceStorage {
  saveCourse(rideId: string, course: Course): void;
  saveProgress(progress: Progress): void;
  load(rideId: string): Promise<{course: Course; progress: Progress} | null>;
  clear(): void;
}

export function createGuidanceStorage(
  storage: KeyValueStorage,
): GuidanceStorage {
  const enqueueTask = createTaskQueue();

  function enqueueWrite(
    key: string,
    value: StoredCourse | Progress | null,
  ): void {
    enqueueTask(() =>
      value
        ? storage.setItem(key, JSON.stringify(value))
        : storage.removeItem(key),
    ).catch(() => undefined);
  }

  async function read<Value>(key: string): Promise<Value | null> {
    return JSON.parse(
      (await enqueueTask(() => storage.getItem(key))) ?? 'null',
    );
  }

  return {
    saveCourse(rideId, {route, detour}) {
      enqueueWrite(PROGRESS_KEY, null);
      enqueueWrite(COURSE_KEY, {rideId, route, detour});
    },
    saveProgress: progress => enqueueWrite(PROGRESS_KEY, progress),
    async load(rideId) {
      const stored = await read<StoredCourse>(COURSE_KEY);
      return stored?.rideId === rideId
        ? {
            course: createCourse(stored.route, stored.detour),
            progress: (await read<Progress>(PROGRESS_KEY)) ?? INITIAL_PROGRESS,
          }
        : null;
    },
    clear() {
      enqueueWrite(COURSE_KEY, null);
      enqueueWrite(PROGRESS_KEY, null);
    },
  };
}
