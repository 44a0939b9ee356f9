import {weakMapMemoize} from '@reduxjs/toolkit';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {HEADER_OVERLAP} from '../../components';
import {createLineOverlay, RideMap, useMapPalette} from '../../components/map';
import {EMPTY_TRACK_LINE} from '../../recording/trackLine';
import {useGuidanceMap} from '../Routes/guidance/useGuidance';
import {PANEL_OVERLAP} from './RecorderPanel';
import {useRecorder} from './useRecorder';

const INSETS = {top: HEADER_OVERLAP, bottom: PANEL_OVERLAP};

// A stable identity keeps a group from being sent to the map again.
const getGroupOverlay = weakMapMemoize(createLineOverlay);

export function RecorderMap(): ReactElement {
  const palette = useMapPalette();
  const line = useRecorder(({ride}) => ride?.line ?? EMPTY_TRACK_LINE);
  const lastFix = useRecorder(({gps}) => gps.lastFix);
  const guidance = useGuidanceMap();
  const groupOverlays = line.groups.map((group, index) =>
    getGroupOverlay(`track-group-${index}`, group, palette),
  );
  return (
    <RideMap
      cameraMode="follow"
      segments={line.recentChunks}
      liveSegment={line.openChunk}
      overlays={[...groupOverlays, ...guidance.overlays]}
      bearingDeg={guidance.bearingDeg}
      position={lastFix ?? line.openChunk.at(-1)}
      insets={INSETS}
      accessibilityLabel="Map of your position and track"
      style={StyleSheet.absoluteFill}
    />
  );
}
