import {type ReactElement, type Ref, useLayoutEffect, useRef} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

const DEFAULT_MIN_FONT_SCALE = 0.6;
const FONT_SIZE_STEP = 0.5;

type Render = (props: TextProps, ref: Ref<HTMLElement>) => ReactElement;

function scaleProps(props: TextProps, textScale: number): TextProps {
  const {fontSize, lineHeight} = StyleSheet.flatten([props.style]);
  const scale = Math.min(textScale, props.maxFontSizeMultiplier ?? Infinity);
  if (props.allowFontScaling === false || scale === 1 || !fontSize) {
    return props;
  }
  const scaledStyle = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return {...props, style: [props.style, scaledStyle]};
}

function useFittedFontSize({
  style,
  minimumFontScale = DEFAULT_MIN_FONT_SCALE,
}: TextProps): Ref<HTMLElement> {
  const elementRef = useRef<HTMLElement>(null);
  const {fontSize = 0} = StyleSheet.flatten([style]);
  useLayoutEffect(() => {
    const element = elementRef.current;
    if (element === null) {
      return undefined;
    }
    const observer = new ResizeObserver(() => {
      const range = new Range();
      range.selectNodeContents(element);
      for (
        let size = fontSize;
        size >= fontSize * minimumFontScale;
        size -= FONT_SIZE_STEP
      ) {
        element.style.fontSize = `${size}px`;
        // A truncated line has one rectangle for its text and one for its visible part.
        if (
          element.scrollWidth <= element.clientWidth &&
          range.getClientRects().length <= element.childNodes.length
        ) {
          break;
        }
      }
    });
    observer.observe(element.parentElement!);
    return () => observer.disconnect();
  });
  return elementRef;
}

/** Adds the system text size and `adjustsFontSizeToFit`, which react-native-web lacks. */
export function installTextScale(textScale: number): void {
  Dimensions.get('window').fontScale = textScale;
  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = textScale;
  });
  // In react-native-web, both are `forwardRef` components.
  for (const component of [Text, TextInput] as unknown as {render: Render}[]) {
    const {render} = component;
    component.render = function ScaledText(props, ref) {
      const scaledProps = scaleProps(props, textScale);
      const fittedRef = useFittedFontSize(scaledProps);
      return render(scaledProps, props.adjustsFontSizeToFit ? fittedRef : ref);
    };
  }
}
