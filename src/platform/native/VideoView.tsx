import type {ReactElement} from 'react';
import Video from 'react-native-video';
import type {VideoViewProps} from '../sharing';

export function VideoView({
  uri,
  isPaused,
  onError,
  style,
}: VideoViewProps): ReactElement {
  return (
    <Video
      source={{uri}}
      paused={isPaused}
      onError={() => onError()}
      style={style}
      resizeMode="cover"
      muted
      repeat
      // These two leave the rider's music playing.
      disableFocus
      mixWithOthers="mix"
    />
  );
}
