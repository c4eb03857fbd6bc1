import { isEqual, pickBy } from 'es-toolkit';
import { useFormik, type FormikErrors } from 'formik';
import type { z } from 'zod';
import { ServiceError } from '../../../core/protocol/errors';
import { formatError } from '../../format/text';
import { i18n } from '../../i18n';

/** The props that connect a field component to one value of a form. */
export interface FieldBinding<Value> {
  value: Value;
  error?: string;
  onChange(value: Value): void;
}

interface FormOptions<Values, Output> {
  /** A function of the values, where the required fields depend on a choice. */
  schema: z.ZodType<Output> | ((values: Values) => z.ZodType<Output>);
  initialValues: Values;
  /** Shows a `ServiceError` from `onSubmit` under this field instead of in a toast. */
  submitErrorField?: NoInfer<keyof Values & string>;
  /** An edit saves `changedFields`, so that it does not revert another phone's edits. */
  onSubmit(output: Output, changedFields: Partial<Output>): Promise<unknown>;
}

function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'invalid_value') return i18n.t('common.validation.choose');
  if (issue.input === '' || issue.input === null)
    return i18n.t('common.validation.required');
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return i18n.t('common.validation.email');
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return i18n.t('common.validation.tooLong', { max: issue.maximum });
  }
  return i18n.t('common.validation.invalid');
}

/** Formik, validated by the same zod schemas that the server uses. */
export function useForm<Values extends object, Output extends object>({
  schema,
  initialValues,
  submitErrorField,
  onSubmit,
}: FormOptions<Values, Output>) {
  const getSchema = (values: Values) =>
    typeof schema === 'function' ? schema(values) : schema;

  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const { error } = getSchema(values).safeParse(values, {
        error: describeIssue,
      });
      const messages = (error?.issues ?? []).map(issue => [
        issue.path[0],
        issue.message,
      ]);
      return Object.fromEntries(messages.reverse()) as FormikErrors<Values>;
    },
    async onSubmit(values, { setFieldError }) {
      const output = getSchema(values).parse(values);
      const changedFields = pickBy(output, (_value, name) => {
        const { value, initialValue } = formik.getFieldMeta(String(name));
        return !isEqual(value, initialValue);
      });
      try {
        await onSubmit(output, changedFields);
      } catch (error) {
        if (!submitErrorField || !(error instanceof ServiceError)) throw error;
        setFieldError(submitErrorField, formatError(error));
      }
    },
  });

  function changeValues(changes: Partial<Values>) {
    formik.setValues(values => ({ ...values, ...changes }));
  }

  function bindField<Name extends keyof Values & string>(
    name: Name,
  ): FieldBinding<Values[Name]> {
    return {
      value: formik.values[name],
      error:
        formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined,
      onChange: value => formik.setFieldValue(name, value),
    };
  }

  return {
    values: formik.values,
    hasUnsavedChanges: formik.dirty && !formik.isSubmitting,
    bindField,
    changeValues,
    resetForm: () => formik.resetForm(),
    async submitForm(): Promise<void> {
      if (!formik.isSubmitting) await formik.submitForm();
    },
  };
}

export type Form<Values extends object> = ReturnType<
  typeof useForm<Values, object>
>;
