import type {ComponentType, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {LocalFile} from './types';

export interface CameraHandle {
  /** Writes a JPEG into the cache directory. */
  takePhoto(): Promise<LocalFile>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Scanning for EAN and UPC codes runs only while this is set. */
  onBarcode?: (digits: string) => void;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

export type CameraView = ComponentType<CameraViewProps>;
