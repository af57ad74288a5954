export const clothes = {
  pt: `
    # Clothing
    roupa, camisa, camiseta, blusa, calça, calção, bermuda, short, jeans, vestido, saia, casaco,
    jaqueta, agasalho, moletom, suéter, terno, paletó, gravata, macacão, pijama, camisola, cueca,
    calcinha, sutiã, meia, biquíni, maiô, sunga, farda, uniforme, jaleco, abadá, fantasia, regata,
    legging, enxoval, vestuário, muda de roupa, molambo

    # Shoes and accessories
    sapato, calçado, tênis, sandália, chinelo, chinela, alpercata, bota, sapatilha, tamanco,
    chuteira, Havaianas, Melissa, Nike?, Adidas?, bolsa, mochila, mala, cinto, boné, chapéu,
    cachecol

    # Linen
    lençol, roupa de cama, fronha, cobertor, coberta, edredom, colcha, manta, toalha, cortina,
    rede, rede de dormir, travesseiro, almofada, tapete, tecido, retalho, pano, pelúcia

    # Other pieces
    roupa de bebê, roupa de criança, roupa íntima, blazer, colete, cardigã, bata, cropped,
    collant, body, roupão, avental, canga, xale, lenço, touca, gorro, luva, meia-calça, lingerie,
    salto alto, rasteirinha, pantufa, galocha, coturno, mocassim, Crocs, All Star, pochete,
    carteira, toalha de mesa, toalha de banho, pano de prato, mosquiteiro, capa de sofá,
    capa de chuva, saco de dormir, urso de pelúcia, fralda de pano, bijuteria, óculos`,
  en: `
    clothes, clothing, shirt, T-shirt, trousers, pants, dress, skirt, jacket, coat, sweater,
    socks, shoes, sneakers, boots, sandals, bed sheets, bedding, blanket, towel, hammock,
    backpack, fabric`,
};
