import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { createStyles, useTheme } from '@app/theme';
import { countCharacters } from '@utils/text';

import { FieldError } from './FieldError';
import { Icon, type IconComponent } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';
import { useCaretClearance } from './useCaretClearance';

const MULTILINE_MIN_HEIGHT = 110;
/** The part of an empty multiline field that lies below its first line. */
const MULTILINE_BLANK_HEIGHT = 74;

export type TextFieldRef = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, for search boxes and composers. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  prefix?: string;
  icon?: IconComponent;
  trailing?: ReactNode;
  /** Shows a counter. Longer input is kept, so pasted text is never silently truncated. */
  maxCharacters?: number;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextFieldRef>;
}

export function TextField({
  label,
  hideLabel = false,
  error,
  hint,
  prefix,
  icon,
  trailing,
  maxCharacters,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value?.trim() ?? '');
  const isTooLong = maxCharacters !== undefined && characterCount > maxCharacters;

  useCaretClearance(isFocused && inputProps.multiline && error ? MULTILINE_BLANK_HEIGHT : 0);

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <View style={styles.labelRow}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          {maxCharacters !== undefined && (
            <Text variant="caption" color={isTooLong ? 'error' : 'textSecondary'}>
              {`${characterCount}/${maxCharacters}`}
            </Text>
          )}
        </View>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          (Boolean(error) || isTooLong) && styles.invalid,
          inputProps.editable === false && styles.readOnly,
        ]}
      >
        {icon && <Icon icon={icon} color={isFocused ? 'textAccent' : 'textSecondary'} />}
        {prefix ? (
          <Text variant="title" color="textSecondary">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.textAccent}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing, typography }) => ({
  field: { gap: spacing.sm - 2 },
  labelRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.textAccent, boxShadow: `0 0 0 3px ${colors.primaryMuted}` },
  invalid: { borderColor: colors.error, boxShadow: 'none' },
  readOnly: { backgroundColor: colors.surfaceMuted },
  // No lineHeight: iOS shifts the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 53,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.textPrimary,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: MULTILINE_MIN_HEIGHT, paddingTop: spacing.lg, textAlignVertical: 'top' },
}));
