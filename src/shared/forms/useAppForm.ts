import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '../api';
import { translateError, translateErrorCode } from '../i18n/translateError';
import { Observable } from '../lib/Observable';
import { reportUnexpectedError } from '../lib/reportUnexpectedError';
import { useServices } from '../ports';

interface AppFormOptions<Values, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<Values>;
  onSubmit(output: Output): Promise<void> | void;
}

export interface AppForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values, unknown, unknown>,
  'control' | 'getValues' | 'reset' | 'setError' | 'setFocus' | 'setValue' | 'subscribe'
> {
  submit(): void;
  /** Unlike form state, it changes synchronously. */
  submittingState: Observable<boolean>;
  /** True while a field's value is still loading. Submitting then would omit that value, so it is disabled. */
  isFieldLoading: boolean;
  setIsFieldLoading(isLoading: boolean): void;
}

/** Validates, submits once at a time, and shows a failure at its field or else at `SubmitButton`. */
export function useAppForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: AppFormOptions<Values, Output>): AppForm<Values> {
  const { handleSubmit, control, getValues, reset, setError, setFocus, setValue, subscribe } = useForm<
    Values,
    unknown,
    unknown
  >({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const { crashReporter } = useServices();
  const [submittingState] = useState(() => new Observable(false));
  const [isFieldLoading, setIsFieldLoading] = useState(false);

  function showFailure(error: unknown): void {
    reportUnexpectedError(crashReporter, error);
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
      ([name]) => name in defaultValues,
    );
    for (const [name, code] of fieldErrors) {
      setError(
        name as Path<Values>,
        { message: translateErrorCode(code, t('validation.invalid')) },
        { shouldFocus: true },
      );
    }
    if (fieldErrors.length === 0) {
      setError('root', { message: translateError(error) });
    }
  }

  async function submit(): Promise<void> {
    if (submittingState.getValue() || isFieldLoading) {
      return;
    }
    submittingState.setValue(true);
    await handleSubmit(output => onSubmit(output as Output))().catch(showFailure);
    submittingState.setValue(false);
  }

  return {
    control,
    getValues,
    reset,
    setError,
    setFocus,
    setValue,
    subscribe,
    submit,
    submittingState,
    isFieldLoading,
    setIsFieldLoading,
  };
}
