import { useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { ApiError, getErrorMessage } from '@api/ApiError';
import { triggerHaptic, type TextFieldRef } from '@components/ui';
import { usePlatform } from '@platform/PlatformContext';

type FieldName<Values> = keyof Values & string;
type TextFieldName<Values> = {
  [Name in FieldName<Values>]: Values[Name] extends string ? Name : never;
}[FieldName<Values>];
type FieldErrors = Record<string, string>;

export interface FormOptions<Values, Parsed> {
  schema: z.ZodType<Parsed, Values>;
  initialValues: NoInfer<Values>;
  /** Replaces `initialValues`, and counts as an unsaved change when it differs from them. */
  restoredValues?: NoInfer<Values>;
  /** A rejection is displayed in the form, which keeps its values. */
  onSubmit: (parsed: Parsed) => unknown;
}

interface FieldProps {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
  ref: (input: TextFieldRef | null) => void;
}

export interface Form<Values> {
  values: Values;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** The reason that the last submission failed, unless a text field already displays it. */
  submitError: string | undefined;
  getError: (name: FieldName<Values>) => string | undefined;
  getFieldProps: (name: TextFieldName<Values>) => FieldProps;
  setValue: <Name extends FieldName<Values>>(name: Name, value: Values[Name]) => void;
  focusField: (name: TextFieldName<Values>) => void;
  submit: () => void;
  reset: (values?: Values) => void;
}

function getFieldErrors(schema: z.ZodType, values: unknown): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    errors[String(issue.path[0])] ??= issue.message;
  }
  return errors;
}

export function useForm<Values extends FormikValues, Parsed>({
  schema,
  initialValues,
  restoredValues,
  onSubmit,
}: FormOptions<Values, Parsed>): Form<Values> {
  const { t } = useTranslation();
  const { crashReporter } = usePlatform();
  const inputs = useRef(new Map<string, TextFieldRef | null>());
  const [serverErrors, setServerErrors] = useState<FieldErrors>({});
  const [submitError, setSubmitError] = useState<string>();
  const [savedValues, setSavedValues] = useState<Values>();
  const [hasRestoredChanges, setHasRestoredChanges] = useState(
    () =>
      Boolean(restoredValues) && JSON.stringify(restoredValues) !== JSON.stringify(initialValues),
  );

  function focusField(name: string): void {
    inputs.current.get(name)?.focus();
  }

  function reportFieldErrors(fieldErrors: FieldErrors, fallbackMessage: string): void {
    const invalidInputName = Object.keys(fieldErrors).find(name => inputs.current.get(name));
    triggerHaptic('error');
    if (invalidInputName) {
      focusField(invalidInputName);
    } else {
      // On a small screen the keyboard and the message together would hide the whole form.
      Keyboard.dismiss();
      setSubmitError(fallbackMessage);
    }
  }

  const formik = useFormik<Values>({
    initialValues: restoredValues ?? initialValues,
    // Errors are derived from the values on each render, so they cannot lag behind them.
    validateOnChange: false,
    validateOnBlur: false,
    validate: values => getFieldErrors(schema, values) as FormikErrors<Values>,
    onSubmit: async values => {
      try {
        await onSubmit(schema.parse(values));
        setSavedValues(values);
      } catch (error) {
        if (!(error instanceof ApiError)) crashReporter.recordError(error);
        const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
        setServerErrors(fieldErrors);
        reportFieldErrors(fieldErrors, Object.values(fieldErrors)[0] ?? getErrorMessage(error));
      }
    },
  });
  const errors = getFieldErrors(schema, formik.values);

  function getError(name: string): string | undefined {
    const isRevealed = formik.submitCount > 0 || Boolean(formik.touched[name]);
    return (isRevealed ? errors[name] : undefined) ?? serverErrors[name];
  }

  function clearSubmitErrors(): void {
    setServerErrors({});
    setSubmitError(undefined);
  }

  function setValue(name: string, value: unknown): void {
    setServerErrors(previous =>
      Object.fromEntries(Object.entries(previous).filter(([key]) => key !== name)),
    );
    setSubmitError(undefined);
    void formik.setFieldValue(name, value);
  }

  function getFieldProps(name: string): FieldProps {
    const value = String(formik.values[name]);
    return {
      value,
      error: getError(name),
      onChangeText: text => setValue(name, text),
      // Passing through an empty field is not a mistake until the form is submitted.
      onBlur: () => void formik.setFieldTouched(name, value !== ''),
      ref: input => void inputs.current.set(name, input),
    };
  }

  function submitForm(): void {
    if (formik.isSubmitting) return;
    clearSubmitErrors();
    if (Object.keys(errors).length > 0) reportFieldErrors(errors, t('validation.checkFields'));
    void formik.submitForm();
  }

  function resetForm(values: Values = initialValues): void {
    clearSubmitErrors();
    setHasRestoredChanges(false);
    formik.resetForm({ values });
  }

  const isModified = formik.dirty || hasRestoredChanges;

  return {
    values: formik.values,
    isSubmitting: formik.isSubmitting,
    // False during submission, so that onSubmit can navigate away without a confirmation.
    hasUnsavedChanges: isModified && formik.values !== savedValues && !formik.isSubmitting,
    submitError,
    getError,
    getFieldProps,
    setValue,
    focusField,
    submit: submitForm,
    reset: resetForm,
  };
}
