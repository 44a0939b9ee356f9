import {useField, useFormikContext} from 'formik';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import {createStyles, fonts, radii, sizes, spacing, useTheme} from '../theme';
import {Icon, type IconName} from './Icon';
import {Column} from './Layout';
import {Text} from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** For a search or message field whose placeholder already names it. */
  isLabelHidden?: boolean;
  /** Set where the field lies on the page or the gradient instead of in a card. */
  isOnPage?: boolean;
  icon?: IconName;
  unit?: string;
  accessory?: ReactNode;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  isOnPage = false,
  icon,
  unit,
  accessory,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  return (
    <Column gap="xs" style={style}>
      {!isLabelHidden && (
        <Text
          aria-hidden
          variant="captionStrong"
          color="textMuted"
          style={styles.caption}>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isOnPage && styles.pageBox,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}>
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.4}
          placeholderTextColor={colors.textMuted}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
        {unit ? <Text color="textMuted">{unit}</Text> : null}
        {accessory}
      </View>
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'textMuted'}
          style={styles.caption}>
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

/** Focuses the input, which scrolls it into view, when a submission fails and `name` is the first invalid field. */
function useFocusOnError(
  name: string,
  inputRef: RefObject<TextInput | null>,
): void {
  const {errors, isSubmitting, submitCount, values} =
    useFormikContext<Record<string, unknown>>();
  const isFirstInvalid = Object.keys(values).find(key => errors[key]) === name;
  const handledSubmitCount = useRef(submitCount);
  useEffect(() => {
    if (!isSubmitting && submitCount !== handledSubmitCount.current) {
      handledSubmitCount.current = submitCount;
      if (isFirstInvalid) {
        inputRef.current?.focus();
      }
    }
  }, [inputRef, isFirstInvalid, isSubmitting, submitCount]);
}

/** A `TextField` bound to the Formik field `name`. Its error shows once the field is touched. */
export function FormTextField({
  name,
  ...props
}: Omit<TextFieldProps, 'ref'> & {name: string}): ReactElement {
  const [field, meta, helpers] = useField<string>(name);
  const inputRef = useRef<TextInput>(null);
  useFocusOnError(name, inputRef);
  return (
    <TextField
      ref={inputRef}
      value={field.value}
      error={meta.touched ? meta.error : undefined}
      onChangeText={text => void helpers.setValue(text)}
      onBlur={() => void helpers.setTouched(true)}
      {...props}
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  caption: {paddingHorizontal: spacing.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  pageBox: {backgroundColor: colors.surface},
  focusedBox: {borderColor: colors.primary},
  invalidBox: {borderColor: colors.error},
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 140,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: fonts.regular,
    fontSize: 16,
    includeFontPadding: false,
    color: colors.text,
  },
}));
