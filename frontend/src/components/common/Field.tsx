import { textLength } from '@campus/domain/rules/text';
import { useState, type ReactElement, type Ref } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { radius, space, themedStyles, typography, useColors } from '@/theme';
import { AppText } from './AppText';
import { Row, Stack } from './Layout';
import { isWorking, releasePress, takePress } from './pressGuard';

interface Props extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  /** Shows a counter as the text nears this length. Text past it is flagged, never cut. */
  limit?: number;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  error,
  hint,
  limit,
  style,
  onFocus,
  onBlur,
  onChangeText,
  onSubmitEditing,
  ...input
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const length = textLength(input.value ?? '');
  const counted = limit !== undefined && length >= limit / 2;
  const note = error ?? hint;

  return (
    <Stack gap="xs">
      {!hideLabel && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        onChangeText={(text) => {
          releasePress();
          onChangeText?.(text);
        }}
        onSubmitEditing={
          onSubmitEditing &&
          ((event) => {
            // Like the form's button, Enter waits while that is busy.
            if (!isWorking() && takePress({ repeats: false }, 'Enter')) onSubmitEditing(event);
          })
        }
        style={[
          styles.input,
          input.multiline && styles.multiline,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...input}
      />
      {(Boolean(note) || counted) && (
        <Row style={styles.notes}>
          <AppText
            variant="small"
            tone={error ? 'danger' : 'muted'}
            role={error ? 'alert' : undefined}
            style={styles.note}
          >
            {note}
          </AppText>
          {counted && (
            <AppText variant="small" tone={length > limit ? 'danger' : 'muted'}>
              {length}/{limit}
            </AppText>
          )}
        </Row>
      )}
    </Stack>
  );
}

/** A Field bound to react-hook-form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props & { control: Control<Values, unknown, Output>; name: Path<Values> }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...rest}
      error={fieldState.error?.message ?? rest.error}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    ...typography.body,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.ink,
  },
  multiline: { minHeight: 80, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.brand.solid,
    outlineColor: colors.brand.solid,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: colors.danger.text },
  notes: { alignItems: 'flex-start', paddingHorizontal: space.sm },
  note: { flex: 1 },
}));
