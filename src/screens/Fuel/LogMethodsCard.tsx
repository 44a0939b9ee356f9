import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Card,
  IconDisc,
  type IconName,
  Row,
  Text,
  Touchable,
} from '../../components';
import {usePlatform} from '../../platform/PlatformContext';
import {spacing} from '../../theme';
import type {LogMethod} from './types';
import {useCameraAccess} from './useCameraAccess';

interface MethodOption {
  method: LogMethod;
  label: string;
  icon: IconName;
  needsCamera: boolean;
}

const METHOD_OPTIONS: MethodOption[] = [
  {
    method: 'Photo',
    label: 'Snap a photo',
    icon: 'camera-outline',
    needsCamera: true,
  },
  {
    method: 'Scan',
    label: 'Scan barcode',
    icon: 'barcode-scan',
    needsCamera: true,
  },
  {method: 'Describe', label: 'Describe', icon: 'text', needsCamera: false},
  {method: 'Search', label: 'Search', icon: 'magnify', needsCamera: false},
];

interface LogMethodsCardProps {
  title?: string;
  excludedMethod?: LogMethod;
  onSelect: (method: LogMethod) => void;
}

/** The ways to add food. Those that need the camera are hidden once it has been denied. */
export function LogMethodsCard({
  title,
  excludedMethod,
  onSelect,
}: LogMethodsCardProps): ReactElement {
  const {permissions} = usePlatform();
  const camera = useCameraAccess();
  const options = METHOD_OPTIONS.filter(
    ({method, needsCamera}) =>
      method !== excludedMethod && (!needsCamera || camera.isDenied === false),
  );

  async function selectOption({
    method,
    needsCamera,
  }: MethodOption): Promise<void> {
    if (!needsCamera || (await camera.request())) {
      onSelect(method);
    }
  }

  return (
    <Card title={title}>
      <Row gap="none" align="flex-start" style={styles.row}>
        {options.map(option => (
          <Touchable
            key={option.method}
            aria-label={option.label}
            onPress={() => void selectOption(option)}
            style={styles.option}>
            <IconDisc name={option.icon} size={48} />
            <Text variant="caption" align="center" maxFontSizeMultiplier={1.2}>
              {option.label}
            </Text>
          </Touchable>
        ))}
      </Row>
      {camera.isDenied && (
        <Banner
          icon="camera-off-outline"
          message="Camera access is off."
          action={{label: 'Allow', onPress: permissions.openSettings}}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {marginHorizontal: -spacing.md},
  option: {flex: 1, alignItems: 'center', gap: spacing.xs},
});
