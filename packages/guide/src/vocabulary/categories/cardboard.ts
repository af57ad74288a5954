export const cardboard = {
  pt: `
    # Boxes
    papelão, caixa de papelão, caixa, caixa de sapato, caixa de mudança, caixa de encomenda,
    caixa dos Correios, caixa de mercado, caixa de pizza, caixa de ovo, bandeja de ovo,
    cartela de ovo, caixa de cereal, caixa de sabão em pó, caixa de presente,
    caixa de pasta de dente, caixa de TV, caixa de geladeira, caixa de celular,
    embalagem de papelão, papelão ondulado, papel-cartão, tubo de papelão,
    rolo de papel higiênico, rolinho de papel higiênico, rolo de papel-toalha`,
  en: `
    cardboard, cardboard box, box, shoe box, shoebox, pizza box, cereal box, moving box,
    egg carton, toilet paper roll`,
};
