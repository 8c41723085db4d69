import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCoordinates, spellCoordinates } from './coordinates';

test.each([
  '52.52, 13.405',
  ' (52.520000,13.405000) ',
  '52.52\t13.405',
  '52.52/13.405',
  '52,52 13,405',
  '52,52; 13,405',
  '52,52, 13,405',
  '52,52,13,405',
  '52.5200° N, 13.4050° E',
  '52,5200° N, 13,4050° E',
  '13.405 E 52.52 N',
  'n52.52 e13.405',
  `52°31'12.0"N 13°24'18.0"E`,
  '52° 31′ 12″ N, 13° 24′ 18″ E',
  `52°31'12" 13°24'18"`,
  "N 52° 31.200' E 013° 24.300'",
  "52° 31,2' N 13° 24,3' E",
  'Latitude: 52.52, Longitude: 13.405',
  '{"lng": 13.405, "lat": 52.52}',
  'Lat 52.52 N Long 13.405 E',
  'https://www.google.com/maps/@52.52,13.405,17z',
  'google.de/maps/@52.52,13.405,17z',
  'https://www.google.com/maps/place/B%C3%A4ckerei+7/@52.5,13.3,15z/data=!3m1!4b1!8m2!3d52.52!4d13.405!16s',
  'https://www.google.com/maps/search/?api=1&query=52.52%2C13.405',
  'https://www.google.com/maps/search/52.52,+13.405?entry=tts',
  'https://maps.apple.com/?ll=52.52,13.405&q=Bakery',
  'https://maps.apple.com/place?coordinate=52.52%2C13.405&name=100%',
  'https://www.openstreetmap.org/#map=17/52.52/13.405',
  'https://www.openstreetmap.org/?mlat=52.52&mlon=13.405#map=12/52.4/13.3',
  'https://www.bing.com/maps?cp=52.52%7E13.405&lvl=16',
  'https://yandex.com/maps/?ll=13.405%2C52.52&z=16',
  'geo:52.52,13.405;u=35',
  'geo:0,0?q=52.52,13.405(Bakery)',
])('%s is Mill Street', (pasted) => {
  expect(readCoordinates(pasted)).toEqual({ lat: 52.52, lng: 13.405 });
});

test.each([
  ['−33.8688, −70.5', -33.8688, -70.5],
  ['-33,8688,-70,5', -33.8688, -70.5],
  ["0°30'S 0°15'W", -0.5, -0.25],
  ["-0°30' -0°15'", -0.5, -0.25],
])('%s lies south and west', (pasted, lat, lng) => {
  expect(readCoordinates(pasted)).toEqual({ lat, lng });
});

test.each([
  '',
  '52.52',
  '52,52',
  '91, 13',
  '52, 181',
  '52.52, 13.405, 34',
  '52.52 N 13.405 S',
  '52.52 E 13.405 W',
  "52°61'N 13°24'E",
  // "O" is east in German and west in Spanish.
  '52,52° N, 13,405° O',
  '12 Mill Street, 10 Berlin',
  'https://maps.app.goo.gl/a1B2c3',
])('"%s" is not guessed at', (pasted) => {
  expect(readCoordinates(pasted)).toBeNull();
});

test('any point that the app spells is read back', () => {
  const degrees = (most: number) =>
    fc.integer({ min: -most * 1e6, max: most * 1e6 }).map((micro) => micro / 1e6);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => {
      expect(readCoordinates(spellCoordinates({ lat, lng }))).toEqual({ lat, lng });
    }),
    { seed: 1 },
  );
});
