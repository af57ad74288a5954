import type { Language } from "@ondeixo/contract";
import { codeLetter } from "./layout";

export function resetCodeMail(language: Language, code: string, minutes: number) {
  const words = {
    pt: {
      subject: "Seu código para trocar a senha",
      instruction: `Digite este código no Ondeixo para criar uma nova senha. Ele vale por ${minutes} minutos.`,
      footnote: "Se não foi você que pediu, ignore este e-mail. Sua senha continua a mesma.",
    },
    en: {
      subject: "Your code to reset your password",
      instruction: `Enter this code in Ondeixo to choose a new password. It lasts ${minutes} minutes.`,
      footnote: "If you did not ask for this, ignore this e-mail. Your password stays the same.",
    },
  };
  return codeLetter(language, code, words[language]);
}
