import type {ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {Row, Text} from '../../components';
import {createStyles, radii, sizes, useTheme} from '../../theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One input over six drawn cells, so that autofill, paste and screen readers see one field. */
export function CodeInput({
  code,
  isInvalid,
  onChange,
}: CodeInputProps): ReactElement {
  const styles = useStyles();
  const {isDark} = useTheme();
  return (
    <View>
      <Row aria-hidden gap="sm">
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isInvalid && styles.invalidCell,
              index === code.length && styles.activeCell,
            ]}>
            <Text variant="figure" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Six-digit code"
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        caretHidden
        value={code}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  cell: {
    flex: 1,
    height: sizes.largeButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.tile,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  activeCell: {borderColor: colors.primary},
  invalidCell: {borderColor: colors.error},
  // UIKit sends no touches to a view whose alpha is 0.01 or less.
  input: {opacity: 0.02, color: 'transparent'},
}));
