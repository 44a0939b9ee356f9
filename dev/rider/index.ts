export {createRandom, type Random} from './random';
export {createRider, simulateRide, type Rider, type RiderSample} from './rider';
export {createTrack, getTrackPosition, TRACKS, type Track} from './track';
