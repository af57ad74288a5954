export const rubbish = {
  pt: `
    # Hygiene
    fralda, fralda descartável, absorvente, papel higiênico, papel-toalha, guardanapo,
    lenço umedecido, lenço de papel, cotonete, algodão?, fio dental, camisinha, preservativo,
    máscara, luva descartável, curativo, gaze, esparadrapo, Band-Aid, teste de gravidez,
    teste de covid, lâmina de barbear, gilete, barbeador, aparelho de barbear, lente de contato,
    areia de gato, cocô de cachorro, fezes, tapete higiênico

    # Not recyclable
    lixo comum?, rejeito, bituca, cigarro, ponta de cigarro, chiclete, esponja, bucha,
    palha de aço, Bombril, cabo de panela, fita adesiva, adesivo, etiqueta, papel-carbono,
    papel engordurado, papel sujo, papel térmico, papel-manteiga, papelão engordurado,
    caixa de pizza engordurada, cupom fiscal, nota fiscal, comprovante, foto, fotografia,
    filtro de café, rolha, vela, espuma, borracha, vassoura, guarda-chuva

    # Other rubbish
    papel de bala, papel plastificado, papel encerado, papel de parede, pano de chão, pano sujo,
    roupa mofada, livro mofado, palito de dente, palito de picolé, fósforo, cinzas, carvão,
    poeira, cabelo?, sabonete, bexiga, balão, elástico, lápis, giz, EVA, saquinho de chá,
    bolsa de colostomia, sonda`,
  en: `
    nappy, diaper, toilet paper, paper towel, tissue, napkin, wet wipes, sanitary pad,
    cigarette butt, sponge, receipt, face mask, cat litter, razor`,
};
