import { normalizeText } from '../text/normalizeText';

/** Normalised CSV headers, GeoJSON property names and XML field names, most specific first. */
const COLUMN_ALIASES = {
  name: `name, title, place name, business name, venue name, restaurant name, location name, place,
    venue, restaurant, titel, titre, titulo, titolo, tytuł, nombre, nom, nome, naam, nazwa, namn,
    navn, lugar, lieu, destination, attraction, spot, название, タイトル, 名前, 名称, 标题, 제목, 이름`,
  lat: 'latitude, lat, latitud, latitudine, breitengrad, breite, breedtegraad, широта, 緯度, y',
  lon: `longitude, lon, lng, long, longitud, longitudine, längengrad, länge, lengtegraad, долгота,
    経度, x`,
  southernLat: 'latitude s, lat s, latitude south',
  westernLon: 'longitude w, lon w, lng w, long w, longitude west',
  coordinates: `coordinates, coords, lat lon, lat lng, lat long, latlng, latitude longitude, gps,
    gps coordinates, wkt, koordinaten, coordenadas, coordonnées, coordinate, plus code`,
  address: `address, full address, street address, street, adresse, dirección, indirizzo, endereço,
    morada, adres, anschrift, адрес, 住所`,
  location: 'location, ubicación, standort',
  city: 'city, town, stadt, ort, ciudad, ville, città, cidade, stad',
  country: 'country, land, país, pays, paese',
  countryCode: 'country code',
  notes: `notes, note, user comment, notiz, notizen, nota, notas, notitie, notatka, заметка, メモ,
    review text published`,
  description: 'description, desc, beschreibung, descripción, descrizione, descrição',
  comment: `comment, comments, cmt, remarks, kommentar, commentaire, comentario, commento, opmerking,
    bemerkung`,
  url: `google maps url, google maps link, google maps, maps link, map link,
    maps url, map url, url, link, enlace, lien, maps, map`,
  website: 'website, web',
  tags: 'tags, tag, labels, etiquetas, étiquettes, schlagwörter',
  list: 'list, list name, liste, lista',
  category: 'category, type, icon, kategorie, categoría, catégorie, tipo, typ, cuisine',
  status: 'status, estado',
  visited: 'visited, been, been there, date visited, besucht, visitado, visité',
  isPrivate: 'private, is private, privat, privado, privé',
  onBucketList: 'bucket list',
  isApproximate: 'approximate',
  externalId: 'external id',
};

export type Column = keyof typeof COLUMN_ALIASES;

/** The text of one record, by column. Blank values are absent. */
export type RowValues = Partial<Record<Column, string>>;

/** A remark in brackets, such as "(WGS84)", unless it is a hemisphere that changes the sign. */
const HEADER_REMARK_PATTERN = /[([](?!°?\s*(?:S|W|[Ss]outh|[Ww]est)[)\]])[^()[\]]*[)\]]/g;

/** Ignores remarks and word separators, so that `userComment` is "user comment". */
function getHeaderKey(header: string): string {
  return normalizeText(header.replace(HEADER_REMARK_PATTERN, '')).replaceAll(' ', '');
}

const aliasByKey = new Map(
  (Object.keys(COLUMN_ALIASES) as Column[]).flatMap((column) =>
    COLUMN_ALIASES[column]
      .split(',')
      .map((alias, rank) => [getHeaderKey(alias), { column, rank }] as const),
  ),
);

/** Returns the index in `headers` of each recognised column. */
export function findColumns(headers: readonly string[]): Map<Column, number> {
  const matches = headers.flatMap((header, index) => {
    const alias = aliasByKey.get(getHeaderKey(header));
    return alias ? [{ ...alias, index }] : [];
  });
  // The last entry for a column wins: the most specific alias, then the leftmost header.
  matches.sort((first, second) => second.rank - first.rank || second.index - first.index);
  return new Map(matches.map(({ column, index }) => [column, index]));
}

export function readCells(columns: Map<Column, number>, cells: readonly string[]): RowValues {
  const values: RowValues = {};
  columns.forEach((index, column) => {
    const value = cells[index]?.trim();
    if (value) values[column] = value;
  });
  return values;
}

/** Returns a reader of named fields that resolves each distinct set of names once. */
export function createFieldReader(): (fields: [name: string, value: string][]) => RowValues {
  const columnsByNames = new Map<string, Map<Column, number>>();
  return (fields) => {
    const presentFields = fields.filter(([, value]) => value.trim());
    const names = presentFields.map(([name]) => name);
    const key = names.join('\n');
    const columns = columnsByNames.get(key) ?? findColumns(names);
    columnsByNames.set(key, columns);
    return readCells(
      columns,
      presentFields.map(([, value]) => value),
    );
  };
}
