import { valibotResolver } from "@hookform/resolvers/valibot";
import { useForm } from "react-hook-form";

import useDiscardGuard from "./useDiscardGuard";

/**
 * A react-hook-form form that `schema` validates and `useDiscardGuard` protects. `changeField` is
 * for inputs other than text fields. `getNextKeyProps(name)` makes the keyboard's return key
 * focus the field `name`.
 */
export default function useScreenForm(schema, defaultValues) {
  const form = useForm({ resolver: valibotResolver(schema), defaultValues });
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const { isSubmitted } = form.formState;

  function changeField(name, value) {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  const getNextKeyProps = (name) => ({
    enterKeyHint: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => form.setFocus(name),
  });

  const { control, handleSubmit } = form;
  return { control, handleSubmit, changeField, getNextKeyProps, closeScreen };
}
