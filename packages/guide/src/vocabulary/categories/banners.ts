export const banners = {
  pt: `
    # Printed canvas
    banner, lona, lonas e banners, faixa, banner de lona, faixa de lona, lona vinílica,
    lona de PVC, lona plástica, lona de caminhão, lona de outdoor, faixa de propaganda,
    faixa de campanha, faixa de evento, painel de lona, painel de festa, placa de lona, backdrop,
    outdoor, toldo, encerado, wind banner, pôster de congresso`,
  en: `
    canvas banner, vinyl banner, canvas, tarp, tarpaulin, awning`,
};
