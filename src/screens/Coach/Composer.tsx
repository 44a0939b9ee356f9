import {type ReactElement, useState} from 'react';
import {TextInput} from 'react-native';
import {IconButton, Row} from '../../components';
import {MAX_MESSAGE_LENGTH} from '../../services/coachClient';
import {
  createStyles,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../theme';

interface ComposerProps {
  isDisabled: boolean;
  onSend: (text: string) => void;
}

export function Composer({isDisabled, onSend}: ComposerProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const [draft, setDraft] = useState('');
  const canSend = !isDisabled && draft.trim() !== '';

  function sendDraft() {
    if (canSend) {
      onSend(draft.trim());
      setDraft('');
    }
  }

  return (
    <Row gap="sm" align="flex-end" style={styles.bar}>
      <TextInput
        aria-label="Message"
        placeholder="Ask your coach"
        placeholderTextColor={colors.textMuted}
        value={draft}
        maxLength={MAX_MESSAGE_LENGTH}
        maxFontSizeMultiplier={1.3}
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={setDraft}
        onSubmitEditing={sendDraft}
        style={styles.input}
      />
      <IconButton
        icon="arrow-up"
        label="Send"
        variant="primary"
        isDisabled={!canSend}
        onPress={sendDraft}
      />
    </Row>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {padding: spacing.md, paddingTop: spacing.sm},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
}));
