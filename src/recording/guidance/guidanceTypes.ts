import type {PlatformServices} from '../../platform/services';
import type {Unsubscribe} from '../../platform/types';
import type {Schemas} from '../../services/apiClient';
import type {Session} from '../../services/session';
import type {UnitSystem} from '../../utils/units';
import type {Recorder} from '../recorder';
import type {Course, GuidedRoute} from './course';
import type {GuidanceState} from './guidanceSlice';
import type {Progress} from './progress';

export interface GuidanceSnapshot {
  course: Course;
  progress: Progress;
  isRerouting: boolean;
}

export interface Guidance {
  /** Null without a route. Returns the same object until the listeners are notified. */
  getSnapshot(): GuidanceSnapshot | null;
  subscribe(listener: () => void): Unsubscribe;
  /** Guides the current ride, or else the next one, along `route`. Null ends guidance. */
  setRoute(route: GuidedRoute | null): void;
  dispose(): void;
}

export interface GuidanceDependencies {
  platform: Pick<
    PlatformServices,
    'haptics' | 'network' | 'speech' | 'storage'
  >;
  recorder: Pick<Recorder, 'getSnapshot' | 'subscribe'>;
  session: Pick<Session, 'subscribe'>;
  store: {getState(): {guidance: GuidanceState}};
  getUnits(): UnitSystem;
  requestRoute(
    request: Schemas['RouteRequest'],
  ): Promise<Schemas['RouteDraft']>;
}
