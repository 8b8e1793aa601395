import {
	type FieldErrors,
	type FieldValues,
	get,
	type Resolver,
	set,
} from "react-hook-form";
import * as v from "valibot";

/**
 * Validates a form with `schema` and reports each field's first issue.
 * @hookform/resolvers would add a second copy of both libraries to the bundle.
 */
export function createResolver<Values extends FieldValues, Output>(
	schema: v.GenericSchema<Values, Output>,
): Resolver<Values, unknown, Output> {
	return (values) => {
		const result = v.safeParse(schema, values);
		if (result.success) {
			return { values: result.output, errors: {} };
		}
		const errors: FieldErrors<Values> = {};
		for (const issue of result.issues) {
			const path = v.getDotPath(issue) ?? "form";
			if (!get(errors, path)) {
				set(errors, path, { type: issue.type, message: issue.message });
			}
		}
		return { values: {}, errors };
	};
}
