import type { AppForm } from '../../../shared/forms';
import type { CompanyProfileValues } from '../domain/companySchemas';

/** react-hook-form's types are invariant in their values, so a form with more fields needs a cast. */
export function toProfileForm<Values extends CompanyProfileValues>(
  form: AppForm<Values>,
): AppForm<CompanyProfileValues> {
  return form as unknown as AppForm<CompanyProfileValues>;
}
