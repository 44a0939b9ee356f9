export {BaseMap} from './BaseMap';
export {BUNDLED_REGION_BOUNDS, createFitCamera, resolveInsets} from './camera';
export {MapButton} from './MapButton';
export {LAYER_SLOTS} from './mapStyle';
export * from './overlays';
export {RideMap} from './RideMap';
export {RouteThumbnail} from './RouteThumbnail';
export {DownloadedTilesContext, useMapPalette} from './useMapStyle';
