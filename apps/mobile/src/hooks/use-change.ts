import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useServices } from "../contexts/services-context";
import type { Api } from "../lib/api/client";
import { wordError } from "../lib/error-wording";
import { privateKeys } from "../lib/private-data";
import { POINT_KEY, catalogueKeys } from "../lib/saved-catalogue";
import { showFailure, showSuccess } from "../lib/toast";

type ChangeOptions = {
  /** The toast that follows success. */
  done?: string;
  /** The caller shows a failure itself, instead of a toast. */
  quiet?: boolean;
  /** Changes that share this name are sent one after another. */
  inOrderWith?: string;
};

/** A write to the server. Whatever is on screen is read again afterwards, also after a refusal. */
export function useChange<Input = void>(
  send: (api: Api, input: Input) => Promise<unknown>,
  { done, quiet, inOrderWith }: ChangeOptions = {},
) {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: (input: Input) => send(api, input),
    scope: inOrderWith ? { id: inOrderWith } : undefined,
    onSuccess: () => done && showSuccess(done),
    onError: (error) => quiet || showFailure(`${t("errors.notSaved")} ${wordError(t, error)}`),
    onSettled() {
      for (const queryKey of [privateKeys.all, [POINT_KEY], catalogueKeys.all])
        void queryClient.invalidateQueries({ queryKey });
    },
  });
}
