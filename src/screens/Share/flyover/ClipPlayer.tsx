import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {IconButton} from '../../../components';
import {useAppServices} from '../../../core/AppServicesContext';
import {spacing} from '../../../theme';
import {PreviewFrame, STORY_SIZE, usePreviewSize} from '../PreviewFrame';

export function ClipPlayer({
  uri,
  onError,
}: {
  uri: string;
  onError: () => void;
}): ReactElement {
  const {VideoView} = useAppServices().platform;
  const size = usePreviewSize(STORY_SIZE);
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  return (
    <PreviewFrame size={size}>
      <VideoView uri={uri} isPaused={isPaused} onError={onError} style={size} />
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Play' : 'Pause'}
        variant="header"
        style={styles.button}
        onPress={() => setIsPaused(!isPaused)}
      />
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  button: {position: 'absolute', top: spacing.xs, right: spacing.xs},
});
