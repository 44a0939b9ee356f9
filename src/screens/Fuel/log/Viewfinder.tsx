import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, type Ref, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import useAppState from 'react-native-appstate-hook';
import {
  Button,
  Icon,
  IconButton,
  Row,
  Text,
  usePagePadding,
} from '../../../components';
import type {CameraHandle} from '../../../platform/camera';
import {usePlatform} from '../../../platform/PlatformContext';
import {createStyles, radii, spacing, useTheme} from '../../../theme';

interface ViewfinderProps {
  cameraRef?: Ref<CameraHandle>;
  hint: string;
  isBusy: boolean;
  /** The width of the guide frame divided by its height. */
  frameAspectRatio: number;
  onBarcode?: (digits: string) => void;
  onFailureChange?: (hasFailed: boolean) => void;
}

/** The camera with a guide frame, a hint and a torch. It runs only while its screen is visible. */
export function Viewfinder({
  cameraRef,
  hint,
  isBusy,
  frameAspectRatio,
  onBarcode,
  onFailureChange,
}: ViewfinderProps): ReactElement {
  const {CameraView} = usePlatform();
  const {colors} = useTheme();
  const styles = useStyles();
  const {paddingTop, paddingHorizontal} = usePagePadding();
  const isFocused = useIsFocused();
  const {appState} = useAppState();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function changeFailure(value: boolean): void {
    setHasFailed(value);
    onFailureChange?.(value);
  }

  return (
    <View
      style={[
        styles.viewfinder,
        {marginTop: paddingTop, marginHorizontal: paddingHorizontal},
      ]}>
      {hasFailed ? (
        <>
          <Icon name="camera-off-outline" size={40} color="onHeaderMuted" />
          <Text role="alert" color="onHeader" align="center">
            The camera stopped. Another app may be using it.
          </Text>
          <Button
            label="Retry"
            icon="refresh"
            variant="floating"
            onPress={() => changeFailure(false)}
          />
        </>
      ) : (
        <>
          <CameraView
            ref={cameraRef}
            isActive={isFocused && appState !== 'background'}
            isTorchOn={isTorchOn}
            onBarcode={onBarcode}
            onError={() => {
              setIsTorchOn(false);
              changeFailure(true);
            }}
            style={StyleSheet.absoluteFill}
          />
          <View
            pointerEvents="none"
            style={[styles.frame, {aspectRatio: frameAspectRatio}]}
          />
          <Row gap="sm" pointerEvents="none">
            {isBusy && (
              <ActivityIndicator aria-hidden color={colors.onHeader} />
            )}
            <Text
              aria-live="polite"
              variant="bodyStrong"
              color="onHeader"
              align="center"
              style={styles.hintText}>
              {hint}
            </Text>
          </Row>
          <IconButton
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            variant={isTorchOn ? 'primary' : 'floating'}
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={styles.torch}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.header,
  },
  frame: {
    width: '100%',
    maxHeight: '60%',
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.onHeader,
    // Dims everything outside the frame.
    boxShadow: `0 0 0 600px ${colors.scrim}`,
  },
  hintText: {flexShrink: 1},
  torch: {position: 'absolute', top: spacing.md, right: spacing.md},
}));
