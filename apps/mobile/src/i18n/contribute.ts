export const pt = {
  add: "Cadastrar ponto",
  edit: "Editar ponto",
  invitation: "Conhece um ponto de coleta?",
  purpose:
    "Cadastre um lugar que recebe resíduos ou doações. Depois de aprovado, ele aparece no mapa para todo mundo.",
  empty: "Você ainda não cadastrou nenhum ponto",
  name: "Nome do ponto",
  phone: "Telefone (opcional)",
  note: "Observação (opcional)",
  noteHint: "Limites ou dicas, como “só óleo de cozinha”.",
  duplicate:
    "“{{name}}” fica a menos de 30 m e recebe o mesmo material. Se for outro ponto, pode salvar.",
  backToReview: "Com esta alteração, o ponto sai do mapa até ser aprovado de novo.",
  signInToSave: "Entrar para salvar",
  submitted: "Obrigado! O ponto foi enviado para análise.",
  waiting: "Aparece no mapa depois de aprovado.",
  reason: "Motivo da recusa: {{reason}}",
  deleteConsequence: "O ponto será apagado para todo mundo. Não dá para desfazer.",
  deleted: "Ponto excluído",
  status: {
    pending: "Em análise",
    approved: "Aprovado",
    rejected: "Recusado",
  },
  view: "Ver o ponto",
};

export const en: typeof pt = {
  add: "Add a point",
  edit: "Edit point",
  invitation: "Know a collection point?",
  purpose:
    "Add a place that takes waste or donations. Once approved, it shows on the map for everyone.",
  empty: "You haven't registered a point yet",
  name: "Name of the point",
  phone: "Phone (optional)",
  note: "Note (optional)",
  noteHint: "Limits or tips, such as “cooking oil only”.",
  duplicate:
    "“{{name}}” is within 30 m and takes the same material. If yours is another point, go ahead and save.",
  backToReview: "This change takes the point off the map until it is approved again.",
  signInToSave: "Sign in to save",
  submitted: "Thank you! The point was sent for review.",
  waiting: "It shows on the map once approved.",
  reason: "Reason for rejection: {{reason}}",
  deleteConsequence: "The point will be gone for everyone. This cannot be undone.",
  deleted: "Point deleted",
  status: {
    pending: "Pending",
    approved: "Approved",
    rejected: "Rejected",
  },
  view: "See the point",
};
