import {getData, type Schemas} from '../../src/services/apiClient';
import type {LatLon} from '../../src/platform/map';
import {getTrackPosition, type Track, TRACKS} from '../rider';
import type {Account} from '../stack/signIn';
import {createSeedId} from './seedId';

const WAYPOINT_COUNT = 24;
const PROFILE_SAMPLE_COUNT = 200;

const DEMO_ROUTES = {
  'Rhine dam and back': TRACKS.valley,
  'Triesenberg climb': TRACKS.mountain,
  'Schellenberg coffee loop': TRACKS.hills,
};

function sampleTrack(track: Track, sampleCount: number) {
  return Array.from({length: sampleCount}, (_, index) =>
    getTrackPosition(track, (track.lengthM * index) / (sampleCount - 1)),
  );
}

/** The sample region has no elevation, so a demo route takes the simulated rider's. */
function createProfile(track: Track): Schemas['ElevationProfile'] {
  const altitudesM = sampleTrack(track, PROFILE_SAMPLE_COUNT).map(
    ({altM}) => altM,
  );
  const gainM = altitudesM.reduce(
    (total, altM, index) =>
      total + Math.max(0, altM - (altitudesM[index - 1] ?? altM)),
    0,
  );
  return {altitudesM, gainM};
}

/** Saves the simulated rider's loops, so that the rider follows them in the preview. */
export async function seedRoutes({api, userId}: Account): Promise<void> {
  if ((await getData(api.GET('/routes'))).items.length > 0) {
    return;
  }
  for (const [name, track] of Object.entries(DEMO_ROUTES)) {
    const waypoints: LatLon[] = sampleTrack(track, WAYPOINT_COUNT).map(
      ({lat, lon}) => ({lat, lon}),
    );
    const draft = await getData(api.POST('/routes', {body: {waypoints}}));
    await api.PUT('/routes/{id}', {
      params: {path: {id: createSeedId(userId, name)}},
      body: {...draft, name, elevation: createProfile(track)},
    });
  }
}
