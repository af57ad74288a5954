import { fold } from "@ondeixo/rules";

/** The headers that each field goes by, folded, best first. */
const HEADERS = {
  source_id: ["source id", "id da fonte", "id na fonte"],
  name: [
    "name",
    "nome",
    "nome do ponto",
    "nome do local",
    "ponto de coleta",
    "ponto",
    "local",
    "estabelecimento",
  ],
  address: ["address", "endereco", "endereco completo", "logradouro", "rua", "street"],
  number: ["numero", "number", "num", "no"],
  neighbourhood: ["neighbourhood", "neighborhood", "bairro"],
  city: ["city", "cidade", "municipio"],
  lat: ["lat", "latitude", "y"],
  lon: ["lon", "longitude", "lng", "long", "x"],
  coord_precision: ["coord precision", "precisao"],
  category_ids: [
    "category ids",
    "categories",
    "categorias",
    "materiais",
    "materiais aceitos",
    "residuos",
    "recebe",
    "material",
    "category",
    "categoria",
  ],
  hours: [
    "hours",
    "opening hours",
    "horario de funcionamento",
    "horario",
    "horarios",
    "funcionamento",
  ],
  phone: ["phone", "telefone", "fone", "tel", "telephone", "celular"],
  note: ["note", "observacao", "observacoes", "obs", "nota", "notes"],
  source_name: ["source name", "fonte", "source"],
  source_url: ["source url", "url", "link", "site"],
  source_date: ["source date", "data da fonte", "data", "date", "ano", "ano ref"],
};

export type Field = keyof typeof HEADERS;

export const FIELDS = Object.keys(HEADERS) as Field[];
export const REQUIRED_FIELDS: Field[] = ["name", "address", "lat", "lon", "category_ids"];

/** "Source ID", "source_id" and "sourceId" are one header. */
export const headerKey = (header: string) => fold(header).replaceAll(" ", "");

export const headerKeysOf = (field: Field) => HEADERS[field].map(headerKey);

const FIELD_BY_KEY = new Map(
  FIELDS.flatMap((field) => headerKeysOf(field).map((key) => [key, field] as const)),
);

export const fieldOf = (header: string) => FIELD_BY_KEY.get(headerKey(header));
