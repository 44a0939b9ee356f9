import type {ComponentType} from 'react';
import type {StyleProp, View, ViewStyle} from 'react-native';
import type {LocalFile} from './types';

export interface Sharing {
  /** Opens the system share sheet. Cancelling it is not an error. */
  shareFile(file: LocalFile): Promise<void>;
}

export interface ViewCapture {
  /** Writes a PNG of `view`, with the given pixel size, into the cache directory. */
  captureView(
    view: View,
    size: {width: number; height: number},
  ): Promise<LocalFile>;
}

export interface VideoViewProps {
  uri: string;
  isPaused: boolean;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Plays a muted video in a loop. */
export type VideoView = ComponentType<VideoViewProps>;
