import type {ReactElement} from 'react';
import {Text, type TextProps} from '../../../components';

/** The card is an image of a fixed size, so it ignores the phone's text size. */
export function CardText(props: TextProps): ReactElement {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}
