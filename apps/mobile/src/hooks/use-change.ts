import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useServices } from "../contexts/services-context";
import type { Api } from "../lib/api/client";
import { wordError } from "../lib/error-wording";
import { PRIVATE } from "../lib/private-data";
import { catalogueKeys } from "../lib/saved-catalogue";
import { showFailure, showSuccess } from "../lib/toast";

type ChangeOptions = {
  /** The toast that follows success. */
  done?: string;
  /** The caller shows a failure itself, instead of a toast. */
  quiet?: boolean;
};

/** A write to the server. Whatever is on screen is read again afterwards, also after a refusal. */
export function useChange<Input = void>(
  send: (api: Api, input: Input) => Promise<unknown>,
  { done, quiet }: ChangeOptions = {},
) {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: (input: Input) => send(api, input),
    onSuccess: () => done && showSuccess(done),
    onError: (error) => quiet || showFailure(wordError(t, error)),
    onSettled() {
      for (const queryKey of [[PRIVATE], ["point"], catalogueKeys.all])
        void queryClient.invalidateQueries({ queryKey });
    },
  });
}
