export const carton = {
  pt: `
    # Drink and food cartons
    longa vida, caixa de leite, Tetra Pak, tetrapak, tetra pack, caixinha de leite, caixa de suco,
    caixinha de suco, caixa longa vida, embalagem longa vida, embalagem de leite,
    embalagem de suco, embalagem cartonada, leite de caixa, suco de caixa, leite de caixinha,
    suco de caixinha, caixa de molho, caixinha de molho, caixa de creme de leite,
    caixinha de creme de leite, caixa de leite condensado, caixa de achocolatado,
    caixinha de achocolatado, caixa de água de coco, caixinha de água de coco, caixinha de Nescau,
    caixa de extrato de tomate, Toddynho, Nescauzinho, Kapo, Ades`,
  en: `
    carton, milk carton, juice carton, juice box, milk box, drink carton`,
};
