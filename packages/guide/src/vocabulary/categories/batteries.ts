export const batteries = {
  pt: `
    # Household cells
    pilha, bateria, pilhas e baterias, pilha palito, pilha alcalina, pilha comum,
    pilha recarregável, pilha AA, pilha AAA, pilha pequena, pilha média, pilha grande,
    pilha de zinco, pilha seca, pilha de controle, pilha de lanterna, pilha de rádio,
    pilha de brinquedo, AA, AAA, alcalina, bateria 9V, 9V, bateria quadrada, A23,
    elemento de rádio, carrego de rádio

    # Button cells
    pilha botão, pilha moeda, pilha de relógio, pilha de aparelho auditivo, pilha de balança,
    bateria botão, bateria moeda, bateria de relógio, bateria de placa-mãe, CR2032, CR2025,
    CR2016, CR123, LR44, LR41, SR626, AG13

    # Rechargeable
    bateria de lítio, bateria recarregável, bateria de notebook, bateria de câmera,
    bateria de parafusadeira, bateria de furadeira, bateria de drone, bateria de tablet,
    bateria de brinquedo, bateria de telefone sem fio, lítio, íon de lítio, célula de lítio,
    níquel-cádmio, NiMH, NiCd, LiPo, Li-ion, 18650

    # Brands
    Duracell, Rayovac, Energizer, Eveready, Eneloop, amarelinha, Panasonic?, Elgin?, Maxell?,
    Alfacell, Varta

    # Other sizes and uses
    pilha C, pilha de lítio, pilha de mouse, pilha de calculadora, pilha de mercúrio,
    pilha redonda, pilha chata, pilha fina, pilha de câmera, pilha auditiva, bateria de controle,
    bateria de lanterna, bateria de aparelho auditivo, bateria de balança, bateria de calculadora,
    bateria de caixa de som, bateria de aspirador, bateria de ferramenta, bateria de filmadora,
    bateria de videogame, bateria de aeromodelo, bateria de níquel, bateria de polímero,
    zinco-carbono`,
  en: `
    battery, AA battery, AAA battery, alkaline battery, rechargeable battery, lithium battery,
    lithium, button cell, coin cell, button battery, watch battery, laptop battery, drill battery,
    battery pack, dry cell`,
};
