export const pt = {
  title: "Buscar perto de",
  change: "Buscar perto de outro lugar",
  search: "Endereço, bairro ou cidade",
  notFound: "Não encontramos esse lugar. Tente o bairro ou a cidade.",
  useMine: "Usar minha localização",
  rough: "posição aproximada",
  near: "Perto de {{place}}",
  type: "Digitar endereço",
  credits: "Endereços: © OpenStreetMap contributors, Prefeitura de Fortaleza, IBGE e GeoNames.",
};

export const en: typeof pt = {
  title: "Search near",
  change: "Search near another place",
  search: "Address, bairro or city",
  notFound: "We couldn't find that place. Try its bairro or city.",
  useMine: "Use my location",
  rough: "approximate position",
  near: "Near {{place}}",
  type: "Type an address",
  credits: "Addresses: © OpenStreetMap contributors, Prefeitura de Fortaleza, IBGE and GeoNames.",
};
