export const cartridges = {
  pt: `
    # Ink
    cartucho, toner, cartucho de tinta, cartucho de impressora, tinta de impressora,
    cartucho jato de tinta, cartucho colorido, cartucho preto, cartucho recarregado,
    cartucho remanufaturado, cartucho compatível, refil de tinta, refil de impressora,
    tanque de tinta, cabeça de impressão, cabeçote de impressora, bulk ink, tinta sublimática,
    garrafinha de tinta, fita de impressora, fita matricial, suprimento de impressora

    # Toner
    tonner, cartucho de toner, toner de impressora, toner de copiadora, toner laser, pó de toner,
    pó de impressora, refil de toner, cilindro de impressora, cilindro de toner,
    unidade de imagem, fotocondutor, revelador de copiadora, tambor de impressora

    # Brands and models
    cartucho HP, cartucho Epson, cartucho Canon, cartucho Lexmark, toner HP, toner Brother,
    toner Samsung, toner Xerox, toner Ricoh, toner Kyocera, tinta Epson, tinta HP, tinta Canon,
    refil Epson, tinta EcoTank, refil EcoTank, HP 664, HP 662, HP 667, HP 122, HP 60, HP 85A,
    Epson 544, Epson 664, Epson 504, Brother TN, Canon PG

    # Other names
    cartucho vazio, toner vazio, cartucho original, cartucho de plotter, cartucho de fax,
    toner Lexmark, toner Canon, toner Oki, kit de recarga, tinta de plotter, tinta de cartucho,
    frasco de tinta de impressora, HP 21, HP 22, HP 954, HP 105A, Epson T664, Epson T544`,
  en: `
    cartridge, ink cartridge, printer cartridge, toner cartridge, printer ink, ink,
    inkjet cartridge, printer toner, drum unit, printer drum, ink bottle, printer ribbon`,
};
