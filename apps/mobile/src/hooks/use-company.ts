import {
  collectorSchema,
  companySchema,
  inviteSchema,
  memberSchema,
  statusEventSchema,
  type Collector,
  type CollectorStatus,
} from "@ondeixo/contract";
import { MINUTE_MS } from "@ondeixo/rules";
import { useServices } from "../contexts/services-context";
import { useChange } from "./use-change";
import { usePrivateKey, usePrivatePages, usePrivateQuery } from "./use-private-query";

const collectorsSchema = collectorSchema.array();
const membersSchema = memberSchema.array();
const invitesSchema = inviteSchema.array();

const pathOf = (id: string) => `/collectors/${encodeURIComponent(id)}`;

export const useCompany = () => usePrivateQuery("/company", companySchema);
export const useMembers = () => usePrivateQuery("/company/members", membersSchema);
export const useInvites = () => usePrivateQuery("/company/invites", invitesSchema);
export const useCollectors = () =>
  usePrivateQuery("/company/collectors", collectorsSchema, { refetchInterval: MINUTE_MS });
export const useHistory = (id: string) =>
  usePrivatePages(`${pathOf(id)}/events`, statusEventSchema);

/** Starts from the dashboard's copy, so that the buttons are there at once. */
export function useCollector(id: string) {
  const listed = useServices().queryClient.getQueryData<Collector[]>(
    usePrivateKey("/company/collectors"),
  );
  return usePrivateQuery(pathOf(id), collectorSchema, {
    initialData: listed?.find((collector) => collector.id === id),
  });
}

/** A tapped status shows while it is being saved, and gives way to the saved one if that fails. */
export function useStatusChange(collector: Collector) {
  const { queryClient } = useServices();
  const queryKey = usePrivateKey(pathOf(collector.id));

  const { mutate, isPending, variables } = useChange(
    async (api, status: CollectorStatus) => {
      const saved = await api.post(`${pathOf(collector.id)}/status`, collectorSchema, { status });
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, saved);
    },
    { inOrderWith: collector.id },
  );
  const status = isPending ? variables : collector.status;
  return { status, change: (next: CollectorStatus) => next !== status && mutate(next) };
}
