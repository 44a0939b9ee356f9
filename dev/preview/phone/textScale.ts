import {type ReactElement, type Ref, useLayoutEffect, useRef} from 'react';
import {StyleSheet, Text, TextInput, type TextProps} from 'react-native';

/** The smallest fraction of its size that `adjustsFontSizeToFit` gives a text. */
const MIN_FIT_RATIO = 0.6;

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

function useFittedFontSize({style}: TextProps): Ref<HTMLElement> {
  const elementRef = useRef<HTMLElement>(null);
  const {fontSize = 0} = StyleSheet.flatten([style]);
  useLayoutEffect(() => {
    const element = elementRef.current;
    if (element === null) {
      return undefined;
    }
    const observer = new ResizeObserver(() => {
      element.style.fontSize = `${fontSize}px`;
      if (element.scrollWidth > element.clientWidth) {
        const ratio = (element.clientWidth - 1) / (element.scrollWidth + 1);
        element.style.fontSize = `${fontSize * Math.max(MIN_FIT_RATIO, ratio)}px`;
      }
    });
    observer.observe(element.parentElement!);
    return () => observer.disconnect();
  });
  return elementRef;
}

/** Adds the system text size and `adjustsFontSizeToFit`, which react-native-web lacks. */
export function installTextScale(textScale: number): void {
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
