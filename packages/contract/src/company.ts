import { z } from "zod";
import { email, languageSchema, mailedCode, userSchema } from "./account";
import { requiredText, timestamp } from "./fields";

export const REPORT_FREQUENCIES = ["daily", "weekly", "off"] as const;

export const companySettingsSchema = z.object({
  name: requiredText(80),
  report_email: email,
  report_frequency: z.enum(REPORT_FREQUENCIES),
  report_language: languageSchema,
});

export const newCompanySchema = companySettingsSchema.partial().required({ name: true });

export const companySchema = companySettingsSchema
  .extend({
    id: z.string(),
    last_report_at: timestamp.nullable(),
    next_report_at: timestamp.nullable(),
  })
  .meta({ id: "Company" });

export const memberSchema = userSchema
  .pick({ uid: true, email: true, display_name: true, company_role: true })
  .meta({ id: "Member" });

export const inviteInputSchema = z.object({ email });
export const joinSchema = z.object({ code: mailedCode });

export const inviteSchema = z
  .object({
    id: z.string(),
    company_id: z.string(),
    email: z.string(),
    accepted: z.boolean(),
    created_at: timestamp,
  })
  .meta({ id: "Invite" });

export type CompanySettings = z.infer<typeof companySettingsSchema>;
export type NewCompany = z.infer<typeof newCompanySchema>;
export type Company = z.infer<typeof companySchema>;
export type Member = z.infer<typeof memberSchema>;
export type Invite = z.infer<typeof inviteSchema>;
