export const phones = {
  pt: `
    # Handsets
    celular, smartphone, telefone, telefone celular, aparelho celular, telefone móvel, cel,
    telemóvel, tijolão, celular de botão, celular de flip, lanterninha

    # Brands and models
    iPhone, Galaxy, Samsung Galaxy, Motorola, Moto G, Moto Z, Moto X, Moto Edge, Xiaomi, Redmi,
    Redmi Note, Poco, Realme, Nokia, Zenfone, Huawei, Infinix, Oppo, BlackBerry, Xperia,
    Sony Ericsson, Alcatel, Nextel, Android, Samsung?, Apple?

    # Parts and accessories
    carregador de celular, carregador, bateria de celular, bateria de iPhone,
    bateria de smartphone, cabo de celular, cabo de iPhone, cabo do carregador, cabo Lightning,
    carregador de iPhone, carregador turbo, carregador sem fio, carregador veicular,
    fone de celular, tela de celular, tela de iPhone, vidro do celular, display de celular,
    placa de celular, carcaça de celular, chip, chip de celular, cartão SIM

    # Other names
    celular antigo, celular quebrado, aparelho de telefone, telefone de botão, Galaxy Note,
    Galaxy S, Galaxy J, Poco X, Razr, Lumia, LG K, Google Pixel, OnePlus, Honor, Tecno, aifone,
    carregador de tomada, carregador por indução, fonte de celular, peça de celular,
    câmera de celular, acessório de celular`,
  en: `
    phone, cell phone, cellphone, mobile phone, mobile, handset, flip phone, phone charger,
    charger, phone battery, cell phone battery, phone screen, SIM card`,
};
