export const plastics = {
  pt: `
    # Packaging
    plástico, sacola, sacola plástica, saco plástico, saco, embalagem, pote, frasco, galão,
    garrafão, garrafão de água, bombona, pote de sorvete, pote de margarina, pote de manteiga,
    pote de iogurte, frasco de xampu, xampu?, shampoo?, condicionador?, detergente?, amaciante?,
    garrafa de detergente, garrafa de amaciante, garrafa de água sanitária,
    embalagem de produto de limpeza, saco de arroz, saco de feijão, saco de ração, pacote,
    embalagem de salgadinho, plástico-bolha, filme plástico, papel-filme, isopor, bandeja,
    tubo de pasta de dente, copo descartável, copo, prato descartável, prato de plástico,
    talher descartável, canudo, marmita, cápsula de café

    # Things
    balde, bacia, vasilha, depósito de plástico, Tupperware, tapauer, cesto, lixeira, engradado,
    cabide, pregador, brinquedo, boneca, Lego, mamadeira, banheira de bebê, escova de dente,
    pente, régua, caneta, cano, PVC, cano de PVC, tubo de PVC, conduíte, mangueira, acrílico,
    capa de celular, capinha de celular, capinha, capa, xícara de plástico, caneca de plástico,
    tela de mosquito, polietileno, polipropileno, PEAD

    # Other things
    pote de requeijão, pote de creme, pote de Nescau, pote de whey, copo de iogurte,
    saco de dindim, saco de lixo, saco de leite, saco de ráfia, embalagem de biscoito, sachê,
    rótulo, celofane, borrifador, squeeze, garrafa térmica, caixa térmica, caixa organizadora,
    caixa-d'água, escorredor, peneira, funil, forma de gelo, vaso de planta, regador, penico,
    assento sanitário, piscina de plástico, boia, bola, velocípede, pasta plástica, capa de CD,
    capa de DVD, cartão de crédito, crachá, Yakult, Danone, Danoninho, capacete, para-choque`,
  en: `
    plastic, plastic bag, bag, container, packaging, tub, yogurt cup, cup, bucket, styrofoam,
    polystyrene, bubble wrap, shampoo bottle, straw, toy, hanger, phone case, toothbrush`,
};
