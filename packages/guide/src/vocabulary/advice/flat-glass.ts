export const flatGlass = {
  pt: `
    # Panes
    espelho, vidro de janela, vidro de porta, vidro de box, box de banheiro, box de vidro,
    porta de vidro, janela de vidro, vidro temperado, vidro plano, vidro laminado, vidro de carro,
    vidro de mesa, tampo de vidro, vidraça, para-brisa, parabrisa, retrovisor, Blindex, aquário,
    película de vidro

    # Tableware
    louça, prato, xícara, pires, caneca, porcelana, travessa, refratário, pirex, Pyrex, Marinex,
    Duralex, cristal, taça de cristal`,
  en: `
    mirror, window glass, window, window pane, windshield, tempered glass, crockery, plate,
    dishes, mug, ceramic, porcelain`,
};
