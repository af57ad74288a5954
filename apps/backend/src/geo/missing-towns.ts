const SEATS: [city: string, state: string, lat: number, lon: number][] = [
  ["Anhanguera", "GO", -18.33, -48.22],
  ["Boa Esperança do Norte", "MT", -13.51, -55.15],
  ["Borá", "SP", -22.27, -50.54],
  ["Colônia Leopoldina", "AL", -8.92, -35.72],
  ["Graça Aranha", "MA", -5.41, -44.34],
  ["Joca Claudino", "PB", -6.48, -38.48],
  ["Juazeirinho", "PB", -7.06, -36.58],
  ["Mesquita", "RJ", -22.8, -43.46],
  ["Mundo Novo", "MS", -23.94, -54.28],
  ["Natividade", "TO", -11.7, -47.72],
  ["Nova Brasilândia d'Oeste", "RO", -11.72, -62.31],
  ["Palmeira dos Índios", "AL", -9.41, -36.63],
  ["Pilões", "RN", -6.26, -38.05],
  ["Pirapetinga", "MG", -21.66, -42.34],
  ["Serra da Saudade", "MG", -19.44, -45.8],
];

/** Municipalities that GeoNames lacks or files under another. Rounded from kelvins/municipios-brasileiros (MIT). */
export const MISSING_TOWNS = SEATS.map(([city, state, lat, lon]) => ({
  name: city,
  city,
  state,
  lat,
  lon,
}));
