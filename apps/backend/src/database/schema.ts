import type {
  CategoryContent,
  Collector,
  Company,
  Invite,
  Point,
  PointInput,
  ProblemInput,
  Provenance,
  StatusEvent,
  User,
} from "@ondeixo/contract";
import type { HoursEntry, Municipality } from "@ondeixo/rules";
import type { Generated, GeneratedAlways, JSONColumnType, Kysely } from "kysely";

type CategoriesTable = CategoryContent & {
  /** Set once a moderator rewrites the text, after which releases leave it alone. */
  text_edited: Generated<boolean>;
};

type PointsTable = Omit<PointInput, "hours"> &
  Municipality &
  Provenance & {
    id: Generated<string>;
    hours: JSONColumnType<HoursEntry[]>;
    status: Point["status"];
    owner_uid: string | null;
    reject_reason: string | null;
    cursor: GeneratedAlways<number>;
    version: Generated<number>;
    created_at: Generated<string>;
    updated_at: Generated<string>;
  };

type ImportedRowsTable = {
  identity: string;
  /** Null once the point is removed. */
  point_id: string | null;
  /**
   * The values that imports last wrote. A point that differs from them was edited by a person.
   * JSON null for a contributed point whose details were deleted with it.
   */
  fields: JSONColumnType<(PointInput & Provenance) | null>;
};

type UsersTable = Omit<User, "uid" | "is_moderator"> & {
  uid: Generated<string>;
  is_moderator: Generated<boolean>;
  password_hash: string;
  created_at: Generated<string>;
};

type ProblemReportsTable = ProblemInput & {
  id: string;
  point_id: string;
  reporter_uid: string | null;
  resolved: Generated<boolean>;
  created_at: Generated<string>;
  cursor: GeneratedAlways<number>;
};

type CompaniesTable = Company & {
  /** A scheduled report that is under way, or has failed, is not tried again before this. */
  retry_report_at: string | null;
  /** When "Send report now" last took its ten-minute slot. */
  manual_report_at: string | null;
};

type InvitesTable = Omit<Invite, "accepted"> & { accepted: Generated<boolean>; code_hash: string };

type StatusEventsTable = Omit<StatusEvent, "id" | "cursor" | "by_name"> & {
  id: Generated<string>;
  cursor: GeneratedAlways<number>;
};

export type Tables = {
  categories: CategoriesTable;
  seeded_categories: { id: string };
  points: PointsTable;
  imported_rows: ImportedRowsTable;
  catalogue_revision: { tag: string };
  problem_reports: ProblemReportsTable;
  companies: CompaniesTable;
  invites: InvitesTable;
  collectors: Collector;
  status_events: StatusEventsTable;
  users: UsersTable;
  sign_ins: { id: Generated<string>; uid: string; expires_at: string };
  refresh_tokens: { hash: string; sign_in_id: string; used_at: string | null };
  reset_codes: { hash: string; uid: string; expires_at: string };
};

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
