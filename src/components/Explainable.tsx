import {type ReactElement, type ReactNode, useState} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {GLOSSARY, type GlossaryTerm} from './glossary';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ExplainableProps {
  /** Without a term, the content is not pressable. */
  term?: GlossaryTerm;
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the glossary entry for `term` when its content is pressed. */
export function Explainable({
  term,
  label,
  style,
  children,
}: ExplainableProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  if (!term) {
    return (
      <View accessible role="group" aria-label={label} style={style}>
        {children}
      </View>
    );
  }
  const {title, text} = GLOSSARY[term];
  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityHint={`Explains ${title}`}
        onPress={() => setIsOpen(true)}
        style={style}>
        {children}
      </Touchable>
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Text color="textMuted">{text}</Text>
      </Sheet>
    </>
  );
}
