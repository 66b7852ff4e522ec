import type { Place } from '../model/place';
import { formatDegrees, getExtendedFields } from './exportedFields';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Escapes element text, and drops the control characters that XML 1.0 cannot represent. */
function escapeMarkup(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTERS, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

function formatElement(name: string, text: string | null): string {
  return text ? `<${name}>${escapeMarkup(text)}</${name}>` : '';
}

function listExtendedFields(place: Place): [name: string, text: string][] {
  return Object.entries(getExtendedFields(place)).flatMap(([name, value]): [string, string][] =>
    value === null || value === '' ? [] : [[name, String(value)]],
  );
}

export const GPX_LAYOUT = {
  header: `${XML_DECLARATION}\n<gpx version="1.1" creator="Pinfolio" xmlns="http://www.topografix.com/GPX/1/1" xmlns:pinfolio="urn:pinfolio:gpx:1">\n`,
  separator: '\n',
  footer: '\n</gpx>\n',
  formatPlace: (place: Place) =>
    [
      `<wpt lat="${formatDegrees(place.lat)}" lon="${formatDegrees(place.lon)}">`,
      formatElement('name', place.name),
      formatElement('desc', place.notes),
      '<extensions>',
      ...listExtendedFields(place).map(([name, text]) => formatElement(`pinfolio:${name}`, text)),
      '</extensions></wpt>',
    ].join(''),
};

export const KML_LAYOUT = {
  header: `${XML_DECLARATION}\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Pinfolio</name>\n`,
  separator: '\n',
  footer: '\n</Document></kml>\n',
  formatPlace: (place: Place) =>
    [
      '<Placemark>',
      formatElement('name', place.name),
      // Viewers render a description as HTML, so the notes are escaped as HTML and then as XML.
      formatElement('description', escapeMarkup(place.notes).replaceAll('\n', '<br>')),
      '<ExtendedData>',
      ...listExtendedFields(place).map(
        ([name, text]) => `<Data name="${name}">${formatElement('value', text)}</Data>`,
      ),
      '</ExtendedData>',
      `<Point><coordinates>${formatDegrees(place.lon)},${formatDegrees(place.lat)}</coordinates></Point>`,
      '</Placemark>',
    ].join(''),
};
