import { type FormikErrors, type FormikHelpers, type FormikValues, useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { ZodType } from 'zod';

import { moveFocus } from '@/lib/focus';
import { describeFieldProblem } from '@/lib/format-problem';

import type { TextFieldProps } from './text-field';

export type FormOptions<Values, Parsed> = {
  /** The shape that the server checks too. Its messages are `FieldProblem`s. */
  shape: ZodType<Parsed>;
  initialValues: Values;
  /** Turns what was typed into what the shape takes, where the two differ. */
  toInput?: (values: Values) => unknown;
  onSubmit: (parsed: Parsed, helpers: FormikHelpers<Values>) => unknown;
};

export type Form<Values extends FormikValues> = ReturnType<typeof useFormik<Values>> & {
  field: (
    name: keyof Values & string,
  ) => Pick<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'ref'>;
};

/** The first problem of each field. */
function problemsIn<Values>(shape: ZodType, input: unknown): FormikErrors<Values> {
  const issues = shape.safeParse(input).error?.issues ?? [];
  const entries = issues.map(({ path, message }) => [path[0], message]);
  return Object.fromEntries(entries.reverse());
}

/** Formik, validated by a zod shape. Errors show once the rider submits, and the first takes focus. */
export function useForm<Values extends FormikValues, Parsed>({
  shape,
  initialValues,
  toInput = (values) => values,
  onSubmit,
}: FormOptions<Values, Parsed>): Form<Values> {
  const { t } = useTranslation();
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const handledSubmits = useRef(0);
  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => problemsIn(shape, toInput(values)),
    onSubmit: async (values, helpers) => onSubmit(shape.parse(toInput(values)), helpers),
  });
  const { errors, isSubmitting, submitCount } = formik;

  // After the render that shows the error, so that a screen reader reads it with the field.
  useEffect(() => {
    if (isSubmitting || handledSubmits.current === submitCount) return;
    handledSubmits.current = submitCount;
    const input = [...inputs].find(([name]) => errors[name])?.[1] ?? null;
    input?.focus();
    moveFocus(input);
  }, [errors, inputs, isSubmitting, submitCount]);

  return {
    ...formik,
    field: (name) => ({
      value: formik.values[name],
      onChangeText: (text) => void formik.setFieldValue(name, text),
      error: submitCount > 0 && errors[name] ? describeFieldProblem(t, String(errors[name])) : null,
      ref: (input) => void inputs.set(name, input),
    }),
  };
}
