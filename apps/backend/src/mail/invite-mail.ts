import type { Company, User } from "@ondeixo/contract";
import { codeLetter } from "./layout";

export function inviteMail(
  { name, report_language }: Company,
  manager: User,
  code: string,
  days: number,
) {
  const sender = `${manager.display_name} (${manager.email})`;
  const words = {
    pt: {
      subject: `Convite para a equipe de ${name}`,
      instruction: `${sender} convidou você para atualizar os coletores de ${name}. No app Ondeixo, abra a aba Empresa, entre ou crie sua conta e digite este código. Ele vale por ${days} dias.`,
      footnote: "Se você não esperava este convite, ignore este e-mail.",
    },
    en: {
      subject: `An invitation to join ${name}`,
      instruction: `${sender} has invited you to update the collectors of ${name}. In the Ondeixo app, open the Company tab, sign in or create an account, and enter this code. It lasts ${days} days.`,
      footnote: "If you were not expecting this, ignore this e-mail.",
    },
  };
  return codeLetter(report_language, code, words[report_language]);
}
