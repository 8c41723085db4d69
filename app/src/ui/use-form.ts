import { zodResolver } from '@hookform/resolvers/zod';
import { Problem } from '@tam/core/contract/problem';
import { useRef } from 'react';
import {
  get,
  useForm as useHookForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type { z } from 'zod';
import { useSingleFlight } from './use-single-flight';
import { messageOf } from './use-write';

/** What a FormScreen or a FormDialog needs to know of a form. */
export interface FormState {
  submit(): void;
  busy: boolean;
  dirty: boolean;
  /** True from a valid submission on, unless it fails: leaving then loses nothing. */
  isSubmitted(): boolean;
  /** What went wrong, where no field shows it. */
  error: string | undefined;
  /** Some field shows an error, perhaps out of view. */
  flawed: boolean;
}

export interface Form<Values extends FieldValues> extends FormState {
  values: Values;
  /** The props of a field: `<TextField label="Name" {...form.field('name')} />`. */
  field<Name extends Path<Values>>(
    name: Name,
  ): {
    value: PathValue<Values, Name>;
    onChange: (value: PathValue<Values, Name>) => void;
    error: string | undefined;
  };
  set<Name extends Path<Values>>(name: Name, value: PathValue<Values, Name>): void;
  /** Lets the next navigation leave without the discard prompt. Call it after deleting the edited entity. */
  skipDiscardPrompt(): void;
}

/** A form checked by a schema, usually its route's `body`. A Problem that `onSubmit` throws shows in place. */
export function useForm<Values extends FieldValues, Checked extends FieldValues>(
  schema: z.ZodType<Checked, Values>,
  defaults: NoInfer<DefaultValues<Values>>,
  onSubmit: (values: Checked) => unknown,
): Form<Values> {
  const form = useHookForm<Values, unknown, Checked>({
    resolver: zodResolver(schema),
    defaultValues: defaults,
  });
  const { errors, isDirty, isSubmitting, isSubmitted } = form.formState;
  const values = form.watch();
  const shownFields = useRef(new Set<string>());
  const submitted = useRef(false);
  const runSingleFlight = useSingleFlight();

  const submit = form.handleSubmit(
    async (checked) => {
      submitted.current = true;
      try {
        await onSubmit(checked);
      } catch (error) {
        submitted.current = false;
        const byField = Object.entries((error instanceof Problem && error.errors) || {}).filter(([name]) =>
          shownFields.current.has(name),
        );
        for (const [name, message] of byField) form.setError(name as Path<Values>, { message });
        if (byField.length === 0) form.setError('root', { message: messageOf(error) });
      }
    },
    () => {
      const unseen = schema
        .safeParse(form.getValues())
        .error?.issues.find(({ path }) => !shownFields.current.has(path.join('.')));
      if (unseen) form.setError('root', { message: unseen.message });
    },
  );

  const set: Form<Values>['set'] = (name, value) => {
    submitted.current = false;
    form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
  };

  return {
    values,
    set,
    field(name) {
      shownFields.current.add(name);
      const error = get<typeof errors, FieldError | undefined>(errors, name)?.message;
      return { value: get(values, name), onChange: (value) => set(name, value), error };
    },
    skipDiscardPrompt() {
      submitted.current = true;
    },
    submit: () => runSingleFlight(submit),
    busy: isSubmitting,
    dirty: isDirty,
    isSubmitted: () => submitted.current,
    error: errors.root?.message,
    flawed: Object.keys(errors).length > 0,
  };
}
