import { getIn, setIn, useFormik, type FormikErrors, type FormikValues } from 'formik';
import type * as z from 'zod';
import type { ErrorCode } from '@/constants/translations/errors';
import { reasonOf } from '@/lib/api/failures';
import { haptic } from '@/lib/haptics';
import { errorCodeOf } from '@/types/fields';

type SchemaFormOptions<Values, Parsed> = {
  schema: z.ZodType<Parsed>;
  initialValues: Values;
  onSubmit(parsed: Parsed): Promise<unknown> | void;
  /** Refusals that belong beside a field. Any other is kept as the form's status, for `FormFailure` to show. */
  fieldOf?: Partial<Record<ErrorCode, keyof Values & string>>;
};

/** A formik form that checks with the schema that the server uses. Errors are codes, translated where they are shown. */
export function useSchemaForm<Values extends FormikValues, Parsed>(options: SchemaFormOptions<Values, Parsed>) {
  const { schema, initialValues, onSubmit, fieldOf } = options;
  return useFormik<Values>({
    initialValues,
    validate(values) {
      let errors: FormikErrors<Values> = {};
      for (const issue of schema.safeParse(values).error?.issues ?? []) {
        const field = issue.path.join('.');
        if (!getIn(errors, field)) errors = setIn(errors, field, errorCodeOf(issue));
      }
      return errors;
    },
    async onSubmit(values, form) {
      form.setStatus(undefined);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        haptic('failure');
        const reason = reasonOf(error);
        const field = fieldOf?.[reason];
        if (field) form.setFieldError(field, reason);
        else form.setStatus(reason);
      }
    },
  });
}
