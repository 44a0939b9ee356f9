import type {ReactElement} from 'react';
import {Image} from 'react-native';
import {IconDisc} from '../../components';
import {useMediaUri} from '../../services/media.api';
import {radii} from '../../theme';

interface MealPhotoProps {
  mediaId: string;
  localPath?: string;
  size: number;
}

export function MealPhoto({
  mediaId,
  localPath,
  size,
}: MealPhotoProps): ReactElement {
  const uri = useMediaUri(mediaId, localPath);
  return uri === null ? (
    <IconDisc name="camera-outline" size={size} />
  ) : (
    <Image
      aria-hidden
      source={{uri}}
      resizeMethod="resize"
      style={{width: size, height: size, borderRadius: radii.tile}}
    />
  );
}
