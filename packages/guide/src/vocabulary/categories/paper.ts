export const paper = {
  pt: `
    # Print and office
    papel, jornal, revista, caderno, folha de papel, folha de caderno, folha de ofício, folha A4,
    folha sulfite, folha impressa, sulfite, papel picado, papel de presente, papel de embrulho,
    papel kraft, papelada, rascunho, envelope, carta, documento, boleto, conta de luz, conta?,
    fatura, panfleto, folheto, encarte, folder, santinho, cartaz, cartolina, catálogo,
    lista telefônica, agenda, calendário, bloco de notas, prova, xerox, cartão de visita, convite,
    saco de pão, saco de papel, sacola de papel, bula, bula de remédio, caixa de remédio vazia,
    caixa vazia de remédio, manual

    # Other paper
    papel de ofício, papel de seda, papel crepom, papel pardo, papel de pão, resma, formulário,
    recibo, contrato, diário, fichário, post-it, receita médica, correspondência, impresso,
    pôster, trabalho escolar`,
  en: `
    paper, newspaper, magazine, office paper, shredded paper, paper bag, junk mail, flyer,
    leaflet, documents, wrapping paper`,
};
