import { fetchLinkResponse, type LinkTransport } from '../src/services/links/linkTransport.js';

/** Each target is a featured venue of the sample region, in one of the forms that phones share. */
const SAMPLE_LINK_TARGETS = new Map([
  [
    'maps.app.goo.gl/SampleCafe1',
    'https://www.google.com/maps/place/Juniper+%26+Finch/@38.9103,-77.0431,17z/data=!4m4!3m3!8m2!3d38.9103!4d-77.0431',
  ],
  [
    'maps.app.goo.gl/SampleAddress1',
    'https://maps.google.com/?q=The+Tidewater+Room,+1418+Alder+Street,+Washington,+DC&entry=gps',
  ],
  [
    'maps.app.goo.gl/SampleStadium1',
    'https://www.google.com/maps/place/Capital+Union+Stadium/@38.8899,-76.9737,17z/data=!4m4!3m3!8m2!3d38.8899!4d-76.9737',
  ],
  [
    'maps.apple/p/SampleMuseum1',
    'https://maps.apple.com/place?coordinate=38.8983,-77.0229&name=The%20Marlowe%20Collection',
  ],
]);

const SAMPLE_PATH_PATTERN = /\/Sample[A-Za-z]+\d$/;

/** Answers the sample short links itself, an unknown one with 404, and requests all other links. */
export const sampleLinkTransport: LinkTransport = async (url, signal) => {
  if (!SAMPLE_PATH_PATTERN.test(url.pathname)) return fetchLinkResponse(url, signal);
  const location = SAMPLE_LINK_TARGETS.get(url.hostname + url.pathname) ?? null;
  return { status: location ? 302 : 404, location };
};
